export const brandPosts = { errors: {} };
