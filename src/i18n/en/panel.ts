export const panel = { errors: {} };
