export const colors = {
  /** For large areas, icons and charts. Small white text on it is unreadable. */
  brand: '#1C98ED',
  brandTint: '#CDE8FB',
  primary: '#0B72BD',
  amountDue: '#7C3AED',
  background: '#FAFAFA',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#64748B',
  textInverse: '#FFFFFF',
  badge: '#DC2626',
  backdrop: '#0F172A80',
  photoBackdrop: '#000000',
};

export const tones = {
  warning: { foreground: '#92400E', background: '#FEF3C7' },
  success: { foreground: '#166534', background: '#DCFCE7' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
  info: { foreground: '#0B72BD', background: '#E6F4FD' },
  neutral: { foreground: '#475569', background: '#F1F5F9' },
};

export type Tone = keyof typeof tones;
