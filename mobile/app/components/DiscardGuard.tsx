import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  /** Leaves the screen. It is called after the render that lifts the guard. */
  onSaved: () => void;
}

/** Asks before the back button, Android back or the iOS swipe discards a form's input. */
export function DiscardGuard({ hasChanges, isSaved, onSaved }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discardConfirm')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
