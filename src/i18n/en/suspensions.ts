export const suspensions = { errors: {} };
