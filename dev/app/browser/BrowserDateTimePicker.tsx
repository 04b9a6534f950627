import { getBangkokDate, getBangkokInstant, getBangkokTime } from '@hongdee/contract/dates';
import { type CSSProperties, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/app/components/BottomSheet';
import { Button } from '@/app/components/Button';
import type { DateTimePickerProps } from '@/app/device/device-services';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

const inputStyle: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.input,
  font: '16px sans-serif',
};

function formatInputValue(instant: Date): string {
  return `${getBangkokDate(instant)}T${getBangkokTime(instant)}`;
}

export function BrowserDateTimePicker({
  title,
  initialValue,
  maximumValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (!inputRef.current?.reportValidity()) return;
    const [date = '', time = ''] = inputRef.current.value.split('T');
    onConfirm(getBangkokInstant(date, time));
  }

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        type="datetime-local"
        required
        aria-label={title}
        defaultValue={formatInputValue(initialValue)}
        max={formatInputValue(maximumValue)}
        style={inputStyle}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </BottomSheet>
  );
}
