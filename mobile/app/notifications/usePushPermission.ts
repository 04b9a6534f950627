export function useRequestPushPermission(): () => void {
  return () => {};
}
