import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { min as getEarliestDate } from 'date-fns/min';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/app/components/BottomSheet';
import { Button } from '@/app/components/Button';
import type { DateTimePickerProps } from '@/app/device/device-services';
import { useLocale } from '@/hooks/useLocale';

// The operating system resolves this name, so it does not depend on Hermes's `Intl`.
const TIME_ZONE_NAME = 'Asia/Bangkok';
/** Both use a 24-hour clock, as bank slips do. */
const IOS_LOCALES = { th: 'th-TH', en: 'en-GB' };

/** Shows the date dialog, then the time dialog. */
export function AndroidDateTimePicker({
  initialValue,
  maximumValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const commonOptions = { timeZoneName: TIME_ZONE_NAME, onDismiss: onCancel, onError: onCancel };

    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        ...commonOptions,
        mode: 'time',
        value: date,
        is24Hour: true,
        // The time dialog has no maximum.
        onValueChange: (_event, value) => onConfirm(getEarliestDate([value, maximumValue])),
      });
    }

    DateTimePickerAndroid.open({
      ...commonOptions,
      mode: 'date',
      value: initialValue,
      maximumDate: maximumValue,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

export function IosDateTimePicker({
  title,
  initialValue,
  maximumValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [value, setValue] = useState(initialValue);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        locale={IOS_LOCALES[locale]}
        timeZoneName={TIME_ZONE_NAME}
        value={value}
        maximumDate={maximumValue}
        onValueChange={(_event, newValue) => setValue(newValue)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
