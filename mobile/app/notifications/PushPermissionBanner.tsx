export function PushPermissionBanner(): null {
  return null;
}
