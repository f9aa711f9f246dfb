import type { suspensions as english } from "../en/suspensions";

export const suspensions: typeof english = { errors: {} };
