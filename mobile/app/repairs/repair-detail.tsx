export function RepairDetailScreen(): null {
  return null;
}
