export const approvals = { errors: {} };
