import { screen } from '@testing-library/react-native';

import { createAuthApi } from '@/testing/account-builders';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

const CODE_LABEL = 'Verification code';

async function fillRegisterForm() {
  const app = await launchApp({ api: createAuthApi(), isSignedIn: false });
  await pressButton('Register');
  await typeText('E-mail', 'tenant@example.com');
  await typeText('Password', 'test-password');
  await typeText('Name', 'Test Tenant');
  return app;
}

async function submitRegistration() {
  await pressButton('Create account');
  await screen.findByText('Check your inbox');
}

async function openVerification() {
  const app = await fillRegisterForm();
  await submitRegistration();
  return app;
}

describe('Register', () => {
  it('sends the current locale and a normalized phone number', async () => {
    const { api } = await launchApp({ api: createAuthApi(), isSignedIn: false, locale: 'th' });
    await pressButton('สมัครสมาชิก');
    await typeText('อีเมล', 'tenant@example.com');
    await typeText('รหัสผ่าน', 'test-password');
    await typeText('ชื่อ', 'ผู้เช่าทดสอบ');
    await typeText(/^เบอร์โทร/, '๐๘๑-๒๓๔-๕๖๗๘');

    await pressButton('สร้างบัญชี');

    await screen.findByText('ตรวจสอบอีเมลของคุณ');
    expect(api.listRequests('POST /auth/register')).toMatchObject([
      { body: { locale: 'th', phone: '0812345678' } },
    ]);
  });

  it.each([
    ['E-mail', 'tenant@', /^Enter an e-mail address/],
    ['Password', 'short', /^Use at least 8 characters/],
    ['Phone (optional)', '081', /^Enter a phone number/],
  ])('shows the error of an invalid %s beside its input', async (label, input, expectedMessage) => {
    await fillRegisterForm();
    await typeText(label, input);

    await pressButton('Create account');

    expect(await screen.findByHintText(expectedMessage)).toHaveDisplayValue(input);
  });

  it('keeps its input across a switch to Sign in', async () => {
    await fillRegisterForm();

    await pressText('Sign in');
    await pressText('Register');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Tenant');
  });

  it('asks before Back discards its input', async () => {
    await fillRegisterForm();

    await pressButton('Back');

    expect(await screen.findByText('Leave this screen?')).toBeVisible();
  });
});

describe('the verification code', () => {
  it.each(['123456', '123 456', '๑๒๓๔๕๖', 'Code: 123456'])(
    'is submitted as soon as "%s" is entered',
    async (input) => {
      const { api } = await openVerification();

      await typeText(CODE_LABEL, input);

      await screen.findByText('Link your room');
      expect(api.listRequests('POST /auth/verify')).toMatchObject([
        { body: { registrationId: 'registration-1', verificationCode: '123456' } },
      ]);
    },
  );

  it('has no native length limit, which would truncate a paste', async () => {
    await openVerification();

    expect(screen.getByLabelText(CODE_LABEL)).not.toHaveProp('maxLength');
  });

  it('must be complete', async () => {
    await openVerification();
    await typeText(CODE_LABEL, '123');

    await pressButton('Verify');

    expect(await screen.findByHintText('Enter all 6 digits.')).toHaveDisplayValue('123');
  });

  it('shows its expiry beside the field', async () => {
    const { api } = await openVerification();
    api.setError('POST /auth/verify', 'CODE_EXPIRED');

    await typeText(CODE_LABEL, '123456');

    expect(await screen.findByHintText(/^That code has expired/)).toHaveDisplayValue('123456');
  });

  it('is replaced by a paste after a wrong attempt', async () => {
    const { api } = await openVerification();
    api.setError('POST /auth/verify', 'CODE_INVALID');
    await typeText(CODE_LABEL, '111111');
    await screen.findByText(/^That code is wrong/);

    await typeText(CODE_LABEL, '111111654 321');

    expect(api.listRequests('POST /auth/verify').map(({ body }) => body.verificationCode)).toEqual([
      '111111',
      '654321',
    ]);
  });
});

describe('resend', () => {
  it('continues its countdown after a restart', async () => {
    const { clock, restartApp } = await openVerification();

    await restartApp(() => clock.advanceTime({ seconds: 45 }));

    expect(await screen.findByText('You can ask for a new code in 15 s')).toBeVisible();
  });

  it('requests a new code and restarts the countdown', async () => {
    const { api, clock } = await openVerification();
    clock.advanceTime({ seconds: 60 });

    await pressButton('Send a new code');

    expect(await screen.findByText('You can ask for a new code in 60 s')).toBeVisible();
    expect(api.listRequests('POST /auth/resend')).toMatchObject([
      { body: { registrationId: 'registration-1' } },
    ]);
  });

  it('is available after the clock is set back', async () => {
    const { clock } = await openVerification();

    clock.advanceTime({ hours: -1 });

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('returns to a refilled Register form when the registration no longer exists', async () => {
    const { api, clock, restartApp } = await openVerification();
    api.setError('POST /auth/resend', 'NOT_FOUND');
    await restartApp(() => clock.advanceTime({ days: 31 }));

    await pressButton('Send a new code');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Test Tenant');
    expect(screen.getByText(/^This registration has expired/)).toBeOnTheScreen();
    expect(screen.queryByText('Enter code')).toBeNull();
  });
});

describe('a pending registration', () => {
  it('is replaced by one with a corrected address', async () => {
    await openVerification();
    await pressButton('Change e-mail');
    await typeText('E-mail', 'corrected@example.com');

    await submitRegistration();

    expect(screen.getByText('corrected@example.com')).toBeVisible();
  });

  it('can be resumed from the form', async () => {
    await openVerification();
    await pressButton('Change e-mail');

    await pressButton('Enter code');

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });

  it('is cleared by a sign-in with a password', async () => {
    await openVerification();
    await pressButton('Sign in instead');
    await typeText('Password', 'test-password');

    for (const name of ['Sign in', 'Account', 'Sign out', 'Yes, sign out']) await pressButton(name);

    expect(await screen.findByText(/^Pay rent/)).toBeVisible();
  });
});
