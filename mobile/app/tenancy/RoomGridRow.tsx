import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { SectionTitle } from '@/app/components/SectionTitle';
import { Touchable } from '@/app/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

import type { RoomRow } from './room-rows';

interface RoomGridRowProps {
  row: RoomRow;
  columnCount: number;
  /** The heading of the rooms that have no floor. */
  fallbackTitle: string;
  selectedRoomId: string | undefined;
  onSelect: (roomId: string) => void;
}

export function RoomGridRow({
  row,
  columnCount,
  fallbackTitle,
  selectedRoomId,
  onSelect,
}: RoomGridRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {row.isFirstOfFloor && (
        <View style={styles.title}>
          <SectionTitle>
            {row.floor === null ? fallbackTitle : t('tenancy.floor', { floor: row.floor })}
          </SectionTitle>
        </View>
      )}
      <View style={styles.cells}>
        {row.rooms.map(({ id, number }) => {
          const isSelected = id === selectedRoomId;
          return (
            <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                role="radio"
                aria-label={t('common.room', { number })}
                aria-checked={isSelected}
                onPress={() => onSelect(id)}
                style={[styles.room, isSelected && styles.selectedRoom]}
              >
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? colors.textInverse : colors.text}
                  isCentered
                >
                  {number}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  title: { padding: spacing.xs, paddingTop: spacing.lg },
  cells: { flexDirection: 'row' },
  cell: { padding: spacing.xs },
  room: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedRoom: { borderColor: colors.primary, backgroundColor: colors.primary },
});
