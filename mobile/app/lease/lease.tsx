export function LeaseScreen(): null {
  return null;
}
