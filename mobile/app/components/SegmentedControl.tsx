import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'smallStrong' : 'small'}
              color={isSelected ? colors.primary : tones.neutral.foreground}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: tones.neutral.background,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radii.round },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.borderStrong}` },
});
