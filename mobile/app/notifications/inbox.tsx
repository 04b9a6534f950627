import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';
import { Screen } from '@/app/components/Screen';

import { InboxCard } from './InboxCard';
import { isUnread, useInbox, useMarkRead } from './useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const markRead = useMarkRead();
  // Only the listed entries: one that arrived since the last fetch, or is on a later page, stays unread.
  const unreadIds = (inboxQuery.data ?? []).filter(isUnread).map(({ id }) => id);

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={inboxQuery}
        renderItem={(notification) => <InboxCard notification={notification} />}
        header={
          unreadIds.length > 0 && (
            <View style={styles.actions}>
              <Button
                variant="link"
                icon="check"
                label={t('notifications.markAllRead')}
                requiresNetwork
                onPress={() => markRead(unreadIds)}
              />
            </View>
          )
        }
        emptyState={
          <EmptyState
            illustration="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-end' },
});
