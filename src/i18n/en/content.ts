export const content = { errors: {} };
