/** An Expo module derives `code` from its exception's class name, which can differ by platform. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}
