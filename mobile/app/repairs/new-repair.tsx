export function NewRepairScreen(): null {
  return null;
}
