export const composer = { errors: {} };
