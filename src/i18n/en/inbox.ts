export const inbox = { errors: {} };
