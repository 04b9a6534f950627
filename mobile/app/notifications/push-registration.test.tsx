import { NOTIFICATION_CHANNELS } from '@hongdee/contract/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { PushPermission } from '@/app/device/push-service';
import { applyLocale } from '@/locales/i18n';
import { buildUser } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { pressButton } from '@/testing/user-actions';

const BANNER_TITLE = 'Notifications are off';

function createDevice(permission: PushPermission) {
  const device = createFakeDevice();
  device.pushService.permission = permission;
  device.pushService.token = 'token-1';
  return device;
}

function expectPostedTokens(api: FakeApi, tokens: string[]) {
  return waitFor(() =>
    expect(api.listRequests('PUT /devices').map(({ body }) => body)).toEqual(
      tokens.map((token) => ({ token, platform: Platform.OS })),
    ),
  );
}

describe('the device token', () => {
  it('is posted at every launch', async () => {
    const { api, restartApp } = await launchApp({ device: createDevice('granted') });
    await expectPostedTokens(api, ['token-1']);

    await restartApp();

    await expectPostedTokens(api, ['token-1', 'token-1']);
  });

  it('is posted for a user who has no room yet', async () => {
    const { api } = await launchApp({
      api: new FakeApi({ 'GET /me': buildUser({ tenancy: null }) }),
      device: createDevice('undetermined'),
    });

    await expectPostedTokens(api, ['token-1']);
  });

  it('is posted again only when it changes', async () => {
    const { api, device } = await launchApp({ device: createDevice('granted') });
    await expectPostedTokens(api, ['token-1']);

    await returnToForeground();
    await act(async () => device.pushService.changeToken('token-2'));

    await expectPostedTokens(api, ['token-1', 'token-2']);
  });

  it('is posted again when the permission is granted in the system settings', async () => {
    const { api, device } = await launchApp({ device: createDevice('denied') });
    await expectPostedTokens(api, ['token-1']);

    device.pushService.permission = 'granted';
    await returnToForeground();

    await expectPostedTokens(api, ['token-1', 'token-1']);
  });

  it('is retried on return to the foreground after a failed request', async () => {
    const api = new FakeApi();
    api.setError('PUT /devices', 'SERVICE_UNAVAILABLE');
    await launchApp({ api, device: createDevice('granted') });
    await expectPostedTokens(api, ['token-1']);

    await returnToForeground();

    await expectPostedTokens(api, ['token-1', 'token-1']);
  });

  it('is retried on reconnect after the platform failed to issue one', async () => {
    const device = createDevice('granted');
    const register = jest
      .spyOn(device.pushService, 'register')
      .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    const { api, setOnline } = await launchApp({ device });
    await waitFor(() => expect(register).toHaveBeenCalled());

    await setOnline(false);
    await setOnline(true);

    await expectPostedTokens(api, ['token-1']);
  });
});

describe('the permission', () => {
  it('is requested on Home, after the channels exist, if this phone was never asked', async () => {
    const device = createDevice('undetermined');
    let channelsAtPrompt: string[] = [];
    jest.spyOn(device.pushService, 'requestPermission').mockImplementation(async () => {
      channelsAtPrompt = Object.keys(device.pushService.channelNames);
      return 'granted';
    });

    await launchApp({ device });

    await waitFor(() => expect(channelsAtPrompt).toEqual(NOTIFICATION_CHANNELS));
  });

  it('is not requested again after a denial', async () => {
    const device = createDevice('denied');
    const requestPermission = jest.spyOn(device.pushService, 'requestPermission');

    await launchApp({ device });

    await screen.findByText(BANNER_TITLE);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('has a banner that opens the system settings after the prompt is denied', async () => {
    const device = createDevice('undetermined');
    device.pushService.promptResult = 'denied';
    await launchApp({ device });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('loses its banner when the user returns with it granted', async () => {
    const { device } = await launchApp({ device: createDevice('denied') });
    await screen.findByText(BANNER_TITLE);

    device.pushService.permission = 'granted';
    await returnToForeground();

    await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen());
  });
});

it("renames the channels when the app's language changes", async () => {
  const { device } = await launchApp();
  await waitFor(() => expect(device.pushService.channelNames.packages).toBe('Packages'));

  await act(async () => applyLocale('th'));

  await waitFor(() => expect(device.pushService.channelNames.packages).toBe('พัสดุ'));
});
