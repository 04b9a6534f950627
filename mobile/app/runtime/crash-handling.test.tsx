import { screen } from '@testing-library/react-native';
import { loadAsync as loadFonts } from 'expo-font';

import { SESSION_STORAGE_KEY } from '@/app/store/sessionStore';
import { buildBill, buildPage, USER_ID } from '@/testing/builders';
import { createFakeDevice } from '@/testing/fake-device';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { UploadApi } from '@/testing/upload-builders';
import { pressButton } from '@/testing/user-actions';

jest.mock('expo-font', () => {
  const expoFont = jest.requireActual('expo-font');
  return { ...expoFont, loadAsync: jest.fn(expoFont.loadAsync) };
});

async function launchHome() {
  const app = await launchApp({ api: new UploadApi() });
  await screen.findByText('Unpaid');
  return app;
}

describe('the error boundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockReturnValue());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function crashHome() {
    const app = await launchHome();
    app.api.setResponse('GET /bills', buildPage([{ ...buildBill(), slips: null }]));
    await returnToForeground();
    await screen.findByText('Something went wrong');
    return app;
  }

  it('reports the error', async () => {
    const { device } = await crashHome();

    expect(device.crashReporter.recordError.mock.calls).toEqual([[expect.any(TypeError)]]);
  });

  it('restarts the app', async () => {
    const { api } = await crashHome();
    api.setResponse('GET /bills', buildPage([buildBill()]));

    await pressButton('Restart the app');

    expect(await screen.findByText('Unpaid')).toBeVisible();
  });

  it('restarts without a stored cache that crashes every launch', async () => {
    const { device, restartApp } = await launchHome();
    await restartApp(() => {
      const cache = device.storage.values.get('user-1/query-cache')!;
      return device.storage.setItem('user-1/query-cache', cache.replace('"room":', '"unknownField":'));
    });

    await pressButton('Restart the app');

    expect(await screen.findByText('Unpaid')).toBeVisible();
  });

  it('runs one upload queue after a launch whose fonts failed', async () => {
    const { api, restartApp, setOnline } = await launchHome();
    await setOnline(false);
    for (const name of ['Attach slip', 'Gallery', 'Send slip']) await pressButton(name);
    await restartApp(() => jest.mocked(loadFonts).mockRejectedValueOnce(new Error('The font is missing.')));
    await pressButton('Restart the app');
    await screen.findByText('Slip not sent yet');

    await setOnline(true);

    await screen.findByText('Slip sent');
    expect(api.listRequests('POST /media')).toHaveLength(1);
  });
});

describe('the crash reporter', () => {
  it('gets only the user id in a session whose requests fail', async () => {
    const { api, device } = await launchHome();
    api.setError('GET /bills', 'INTERNAL_ERROR');

    await returnToForeground();

    await screen.findByText(/^Could not refresh/);
    expect(device.crashReporter.setUserId.mock.calls).toEqual([[USER_ID]]);
    expect(device.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it('does not get the content of a corrupt stored session', async () => {
    const device = createFakeDevice();
    await device.tokenStorage.setItem(SESSION_STORAGE_KEY, 'secret-token');

    await launchApp({ device, isSignedIn: false });

    expect(device.crashReporter.recordError.mock.calls).toEqual([
      [new Error('The stored session is unreadable.')],
    ]);
  });
});
