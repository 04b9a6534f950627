import { RESEND_INTERVAL_SECONDS } from '@hongdee/contract/limits';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Button } from '@/app/components/Button';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

const TICK_INTERVAL_MS = 1000;

interface ResendButtonProps {
  codeSentAt: string;
  onResend: () => Promise<void>;
}

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns 0 when `now` is before `codeSentAt`, so a phone clock that was set back cannot block a resend. */
function getRemainingSeconds(codeSentAt: string, now: Date): number {
  const elapsedSeconds = differenceInSeconds(now, codeSentAt);
  return elapsedSeconds < 0 ? 0 : Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
}

/** Shows a countdown in place of the button for `RESEND_INTERVAL_SECONDS` after `codeSentAt`. */
export function ResendButton({ codeSentAt, onResend }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppRuntime();
  const seconds = useSyncExternalStore(subscribeToTicks, () => getRemainingSeconds(codeSentAt, clock.now()));

  if (seconds === 0)
    return <Button variant="link" label={t('auth.resend')} requiresNetwork onPress={onResend} />;
  return (
    <View style={styles.countdown}>
      <AppText variant="small" color={colors.textSecondary} isCentered>
        {t('auth.resendCountdown', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
