export function ServicesScreen(): null {
  return null;
}
