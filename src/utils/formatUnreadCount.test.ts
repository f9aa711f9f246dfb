import { formatUnreadCount } from "./formatUnreadCount";

test.each([
  [99, "99"],
  [100, "99+"],
])("a count of %d is shown as %s", (count, expected) => {
  expect(formatUnreadCount(count)).toBe(expected);
});
