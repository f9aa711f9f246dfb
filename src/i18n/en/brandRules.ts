export const brandRules = { errors: {} };
