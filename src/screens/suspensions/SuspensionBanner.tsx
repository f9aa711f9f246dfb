export function SuspensionBanner(): null {
  return null;
}
