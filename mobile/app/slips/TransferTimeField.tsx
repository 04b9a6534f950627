import { formatDateTime } from '@hongdee/contract/date-format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { FieldFrame } from '@/app/components/FieldFrame';
import { Icon } from '@/app/components/Icon';
import { IconButton } from '@/app/components/IconButton';
import { Touchable } from '@/app/components/Touchable';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { colors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

interface TransferTimeFieldProps {
  value: Date | null;
  onChange: (value: Date | null) => void;
}

export function TransferTimeField({ value, onChange }: TransferTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { device, clock } = useAppRuntime();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);
  const label = t('slips.transferTimeLabel');
  const valueText = value ? formatDateTime(value, locale) : t('slips.transferTimePlaceholder');

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerOpenedAt(clock.now());
  }

  function confirmValue(newValue: Date): void {
    setPickerOpenedAt(null);
    onChange(newValue);
  }

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker} style={styles.button}>
        <Icon name="calendar" />
        <AppText color={value ? colors.text : colors.textSecondary} style={styles.value}>
          {valueText}
        </AppText>
      </Touchable>
      {value && (
        <IconButton
          icon="x"
          label={t('slips.clearTransferTime')}
          color={colors.textSecondary}
          onPress={() => onChange(null)}
        />
      )}
      {pickerOpenedAt && (
        <device.DateTimePicker
          title={t('slips.transferTimePlaceholder')}
          initialValue={value ?? pickerOpenedAt}
          maximumValue={pickerOpenedAt}
          onConfirm={confirmValue}
          onCancel={() => setPickerOpenedAt(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
