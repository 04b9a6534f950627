export function AwaitingApprovalScreen(): null {
  return null;
}
