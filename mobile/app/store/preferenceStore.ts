import type { Locale } from '@hongdee/contract/locales';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/app/device/key-value-storage';

/** A registration whose e-mailed code has not been entered yet. */
export interface PendingRegistration {
  registrationId: string;
  email: string;
  displayName: string;
  phone: string | null;
  /** ISO 8601. The resend countdown starts from it. */
  codeSentAt: string;
}

/** What the phone remembers, whoever is signed in. */
export interface PreferenceState {
  /** Null follows the phone's language. */
  chosenLocale: Locale | null;
  pendingRegistration: PendingRegistration | null;
}

export async function loadPreferenceStore(storage: KeyValueStorage): Promise<StoreApi<PreferenceState>> {
  const preferenceStore = createStore(
    persist<PreferenceState>(() => ({ chosenLocale: null, pendingRegistration: null }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await preferenceStore.persist.rehydrate();
  return preferenceStore;
}
