import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { useTenantNavigation } from '@/app/navigation/routes';

import { isUnread, useInbox } from './useInbox';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const hasUnread = useInbox().data?.some(isUnread);
  return (
    <IconButton
      icon="bell"
      label={hasUnread ? t('notifications.unreadTitle') : t('notifications.title')}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
