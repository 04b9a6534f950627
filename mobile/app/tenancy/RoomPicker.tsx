import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '@/app/components/BottomBar';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { ListRow } from '@/app/components/ListRow';
import { OfflineBanner } from '@/app/components/OfflineBanner';
import { QueryContent } from '@/app/components/QueryContent';
import { showSuccessToast } from '@/app/components/toast';
import { useRefreshControl } from '@/app/components/useRefreshControl';
import { useRequestPushPermission } from '@/app/notifications/usePushPermission';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { getErrorCode } from '@/app/services/app-error';
import { requestTenancy } from '@/app/services/tenancy.service';
import { spacing } from '@/constants/layout';

import { buildRoomRows } from './room-rows';
import { RoomGridRow } from './RoomGridRow';
import { useProperty } from './useProperty';

const MIN_COLUMN_WIDTH = 80;

interface RoomPickerProps {
  propertyCode: string;
  onChangeCode: () => void;
}

export function RoomPicker({ propertyCode, onChangeCode }: RoomPickerProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const query = useProperty(propertyCode);
  const refreshControl = useRefreshControl(query);
  const sendRequest = useApiAction(queryKeys.user, requestTenancy);
  const requestPushPermission = useRequestPushPermission();
  const [selectedRoomId, setSelectedRoomId] = useState<string>();

  const rooms = query.data?.rooms ?? [];
  const selectedRoom = rooms.find((room) => room.id === selectedRoomId);
  const hasFloors = rooms.some((room) => room.floor !== null);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  async function requestRoom(): Promise<void> {
    if (!selectedRoom) return;
    try {
      await sendRequest({ propertyCode, roomId: selectedRoom.id });
    } catch (error) {
      if (getErrorCode(error) === 'ROOM_UNAVAILABLE') await query.refetch();
      throw error;
    }
    showSuccessToast(t('tenancy.requestSent'));
    requestPushPermission();
  }

  return (
    <QueryContent query={query}>
      {(property) => (
        <>
          <FlashList
            data={buildRoomRows(rooms, columnCount)}
            keyExtractor={(row) => row.key}
            renderItem={({ item }) => (
              <RoomGridRow
                row={item}
                columnCount={columnCount}
                fallbackTitle={hasFloors ? t('tenancy.otherRooms') : t('tenancy.allRooms')}
                selectedRoomId={selectedRoomId}
                onSelect={setSelectedRoomId}
              />
            )}
            ListHeaderComponent={
              <View style={styles.header}>
                <OfflineBanner query={query} />
                <Card>
                  <ListRow
                    icon="home"
                    tone="info"
                    title={property.name}
                    details={[propertyCode]}
                    trailing={
                      <Button variant="link" label={t('tenancy.changeCode')} onPress={onChangeCode} />
                    }
                  />
                </Card>
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                illustration="building"
                title={t('tenancy.noRoomsTitle')}
                message={t('tenancy.noRoomsMessage')}
              />
            }
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
          {rooms.length > 0 && (
            <BottomBar>
              <Button
                label={
                  selectedRoom
                    ? t('tenancy.requestRoom', { number: selectedRoom.number })
                    : t('tenancy.chooseRoom')
                }
                isDisabled={!selectedRoom}
                requiresNetwork
                onPress={requestRoom}
              />
            </BottomBar>
          )}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
