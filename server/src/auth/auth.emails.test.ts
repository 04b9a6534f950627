import { LOCALES } from '@hongdee/contract/locales';
import { describe, expect, it } from 'vitest';

import {
  createAccount,
  createUnverifiedRegistration,
  publicClient,
  readLatestEmail,
  requestResetCode,
  submitRegistration,
} from '../testing/account-fixtures';

async function listLongDigitRuns(email: string) {
  const { subject, text } = await readLatestEmail(email);
  return `${subject}\n${text}`.match(/\d{6,}/g) ?? [];
}

describe('the verification e-mail', () => {
  it.each([
    ['th', 'รหัสยืนยันอีเมลสำหรับแอปห้องดี'],
    ['en', 'Your Hongdee verification code'],
  ] as const)('uses locale %s of the registration', async (locale, subject) => {
    const { email } = await createUnverifiedRegistration({ locale });

    expect(await readLatestEmail(email)).toMatchObject({ subject });
  });

  it.each(LOCALES)('has the code as its only long digit run in %s', async (locale) => {
    const { email } = await createUnverifiedRegistration({
      email: `6512345678.${locale}@example.com`,
      locale,
    });

    expect(await listLongDigitRuns(email)).toEqual([expect.stringMatching(/^\d{6}$/)]);
  });

  it('omits the display name', async () => {
    const { email } = await createUnverifiedRegistration({ displayName: 'โอนค่าเช่ามาบัญชีนี้' });

    expect(JSON.stringify(await readLatestEmail(email))).not.toContain('โอนค่าเช่ามาบัญชีนี้');
  });
});

describe('the e-mail for a registration of an address that has an account', () => {
  it.each([
    ['th', 'เข้าสู่ระบบแทน'],
    ['en', 'sign in instead'],
  ] as const)('asks for a sign-in in locale %s of the account', async (locale, expectedText) => {
    const { email } = await createAccount({ locale });

    await submitRegistration({ email });

    expect((await readLatestEmail(email)).text).toContain(expectedText);
  });

  it('has no code', async () => {
    const { email } = await createAccount();

    await submitRegistration({ email });

    expect(await listLongDigitRuns(email)).toEqual([]);
  });

  it('replaces the code on a resend after another registration was verified', async () => {
    const { email, registrationId } = await createUnverifiedRegistration();
    await createAccount({ email });

    await publicClient.post('/auth/resend', { registrationId });

    expect(await readLatestEmail(email)).toMatchObject({ subject: 'คุณมีบัญชีห้องดีอยู่แล้ว' });
  });
});

describe('the password reset e-mail', () => {
  it("uses the user's current locale", async () => {
    const { email, tenantClient } = await createAccount({ locale: 'th' });
    await tenantClient.updateUser({ locale: 'en' });

    await requestResetCode(email);

    expect(await readLatestEmail(email)).toMatchObject({ subject: 'Reset your Hongdee password' });
  });

  it.each(LOCALES)('has the code as its only long digit run in %s', async (locale) => {
    const { email } = await createAccount({ locale, displayName: 'ผู้เช่า 0812345678' });

    await requestResetCode(email);

    expect(await listLongDigitRuns(email)).toEqual([expect.stringMatching(/^\d{8}$/)]);
  });
});
