import type { brandRules as english } from "../en/brandRules";

export const brandRules: typeof english = { errors: {} };
