import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { showSuccessToast } from '@/app/components/toast';

export function CopyButton({
  text,
  accessibilityLabel,
}: {
  text: string;
  accessibilityLabel: string;
}): ReactElement {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showSuccessToast(t('payments.copied', { text }));
  }

  return (
    <Button
      variant="link"
      icon="copy"
      label={t('payments.copy')}
      accessibilityLabel={accessibilityLabel}
      onPress={copyText}
    />
  );
}
