export function NoticeDetailScreen(): null {
  return null;
}
