const MAX_EXACT_COUNT = 99;

/** The server stops counting just above `MAX_EXACT_COUNT`. */
export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}
