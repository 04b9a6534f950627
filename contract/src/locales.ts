export const LOCALES = ['th', 'en'] as const;

export type Locale = (typeof LOCALES)[number];
