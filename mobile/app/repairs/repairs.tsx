export function RepairsScreen(): null {
  return null;
}
