export function LinkRoomScreen(): null {
  return null;
}
