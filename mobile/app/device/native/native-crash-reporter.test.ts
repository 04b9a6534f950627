import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createNativeCrashReporter } from './native-crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

it('records an unhandled rejection', () => {
  createNativeCrashReporter();
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  const error = new TypeError('undefined is not a function');

  onUnhandled(1, error);

  expect(recordError).toHaveBeenLastCalledWith('crashlytics', error);
});

it('records a thrown value that is not an Error without its content', () => {
  createNativeCrashReporter().recordError({ email: 'tenant@example.com' });

  expect(recordError).toHaveBeenLastCalledWith(
    'crashlytics',
    new Error('A value of type object was thrown.'),
  );
});

it.each([
  { userId: 'user-id', expected: 'user-id' },
  { userId: null, expected: '' },
])('sends the user id $userId as "$expected"', ({ userId, expected }) => {
  createNativeCrashReporter().setUserId(userId);

  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', expected);
});
