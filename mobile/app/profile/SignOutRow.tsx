import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { ConfirmSheet } from '@/app/components/ConfirmSheet';
import { IconBox } from '@/app/components/IconBox';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { useQueuedItems } from '@/app/uploads/useQueuedItems';
import { tones } from '@/constants/colors';
import { useAction } from '@/hooks/useAction';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { sessionStore } = useAppRuntime();
  const unsentCount = useQueuedItems().length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction: signOut } = useAction(() => sessionStore.getState().signOut());

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <IconBox icon="log-out" tone="danger" />
        <AppText variant="bodyStrong" color={tones.danger.foreground} style={styles.label}>
          {t('profile.signOut.label')}
        </AppText>
      </Card>
      {isSheetOpen && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          message={
            unsentCount > 0
              ? t('profile.signOut.unsent', { count: unsentCount })
              : t('profile.signOut.message')
          }
          confirmLabel={unsentCount > 0 ? t('profile.signOut.confirmUnsent') : t('profile.signOut.confirm')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
