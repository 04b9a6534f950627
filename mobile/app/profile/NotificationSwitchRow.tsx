import type { NotificationToggle } from '@hongdee/contract/notifications';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from '@/app/components/ListRow';
import { Touchable } from '@/app/components/Touchable';
import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useUser } from '@/app/queries/useUser';
import { updateUser } from '@/app/services/user.service';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Shows the new value while it is saved, and the account's value again afterwards. */
export function NotificationSwitchRow({ toggle }: { toggle: NotificationToggle }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedValue = useUser().notifyPrefs[toggle];
  const saveUser = useApiAction(queryKeys.user, updateUser);
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const { runAction: toggleValue, isRunning } = useAction(() => {
    setPendingValue(!savedValue);
    return saveUser({ notifyPrefs: { [toggle]: !savedValue } }).finally(() => setPendingValue(null));
  });
  const title = t(`notifications.channels.${toggle}`);
  const value = pendingValue ?? savedValue;
  const isDisabled = !isOnline || isRunning;

  return (
    <View style={styles.row}>
      {/* The text is a touch target too, because the native switch is less than 44 pt high. */}
      <Touchable
        role="none"
        accessible={false}
        disabled={isDisabled}
        onPress={toggleValue}
        style={styles.text}
      >
        <ListRow title={title} details={[t(`profile.notifications.descriptions.${toggle}`)]} />
      </Touchable>
      {/* Switch passes its props straight to the native view, which ignores the aria-* names. */}
      <Switch
        accessible
        accessibilityLabel={title}
        accessibilityState={{ checked: value, disabled: isDisabled }}
        value={value}
        disabled={isDisabled}
        onValueChange={toggleValue}
        trackColor={{ true: colors.brand, false: colors.borderStrong }}
        thumbColor={colors.surface}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  switch: { alignSelf: 'center' },
});
