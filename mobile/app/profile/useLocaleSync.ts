import { useEffect, useEffectEvent } from 'react';

import { queryKeys } from '@/app/queries/query-keys';
import { useApiAction } from '@/app/queries/useApiAction';
import { useUser } from '@/app/queries/useUser';
import { runInBackground } from '@/app/runtime/error-reporting';
import { subscribeToResume } from '@/app/runtime/resume-events';
import { useAppRuntime } from '@/app/runtime/runtime-context';
import { updateUser } from '@/app/services/user.service';
import { useLocale } from '@/hooks/useLocale';

/** Copies the app's language to the account, whose locale is the language of e-mail and pushes. */
export function useLocaleSync(): void {
  const { crashReporter } = useAppRuntime().device;
  const locale = useLocale();
  const accountLocale = useUser().locale;
  const saveUser = useApiAction(queryKeys.user, updateUser);
  const sendLocale = useEffectEvent(() => runInBackground(crashReporter, saveUser({ locale })));

  useEffect(() => {
    if (locale === accountLocale) return;
    sendLocale();
    return subscribeToResume(() => sendLocale());
  }, [locale, accountLocale]);
}
