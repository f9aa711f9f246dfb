export const home = { errors: {} };
