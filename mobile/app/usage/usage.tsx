export function UsageScreen(): null {
  return null;
}
