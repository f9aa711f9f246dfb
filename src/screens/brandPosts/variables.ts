/** The dealer details that a caption can name in braces, as in "{city}". */
export const VARIABLES = ["name", "city", "phone", "website"] as const;
