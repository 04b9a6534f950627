import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { createNativeDevice } from '@/app/device/native/native-device';

import { createDevDependencies } from './dev-dependencies';
import { SCRIPTED_EVENT_TYPES } from './scripted-events';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const { dependencies, pushService } = createDevDependencies(
  `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  createNativeDevice(),
);

void registerDevMenuItems(
  (['message', 'open'] as const).flatMap((delivery) =>
    SCRIPTED_EVENT_TYPES.map((type) => ({
      name: `Push ${delivery}: ${type}`,
      callback: () => void pushService.emitScriptedEvent(type, delivery),
      shouldCollapse: true,
    })),
  ),
);

export default function PhoneApp(): ReactElement {
  return <App dependencies={dependencies} />;
}
