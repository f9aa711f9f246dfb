import type { brandPosts as english } from "../en/brandPosts";

export const brandPosts: typeof english = { errors: {} };
