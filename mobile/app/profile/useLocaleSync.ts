export function useLocaleSync(): void {}
