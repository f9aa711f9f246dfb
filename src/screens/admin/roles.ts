import type { Role } from "../../api/generated";

export const ROLES = ["dealer", "hq_manager", "hq_admin"] as const satisfies Role[];
