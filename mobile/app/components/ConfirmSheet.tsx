import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends Confirmation {
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirmAction} />
      <Button variant="link" label={t('common.notNow')} onPress={onClose} />
    </BottomSheet>
  );
}
