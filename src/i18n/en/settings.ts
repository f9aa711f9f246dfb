export const settings = { errors: {} };
