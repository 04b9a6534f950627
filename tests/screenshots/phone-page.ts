import type { Locale } from '@hongdee/contract/locales';
import type { TokenPair } from '@hongdee/contract/schemas/auth';
import { ApiClient } from '@hongdee/dev/clients/api-client';
import { SAMPLE_PASSWORD } from '@hongdee/dev/fixtures/credentials';
import { jwtDecode } from 'jwt-decode';
import type { Page } from 'playwright-core';

import type { Preview } from './preview';

const VIEWPORT_HEIGHTS = { 320: 568, 390: 800, 430: 932 };

export interface PhoneOptions {
  locale: Locale;
  width: keyof typeof VIEWPORT_HEIGHTS;
}

async function createStoredSession(apiUrl: string, email: string) {
  const { accessToken, refreshToken } = await new ApiClient(apiUrl).post<TokenPair>('/auth/login', {
    email,
    password: SAMPLE_PASSWORD,
  });
  return {
    name: 'tokens:session',
    value: JSON.stringify({ userId: jwtDecode(accessToken).sub, refreshToken }),
  };
}

/** Returns a phone-sized page, signed in as `email` if given, that has not loaded the app yet. */
export async function createPhonePage(
  { browser, appUrl, apiUrl }: Preview,
  { locale, width }: PhoneOptions,
  email?: string,
) {
  const localStorage = email ? [await createStoredSession(apiUrl, email)] : [];
  return browser.newPage({
    locale,
    viewport: { width, height: VIEWPORT_HEIGHTS[width] },
    deviceScaleFactor: 2,
    storageState: { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] },
  });
}

/** Clicks the last visible control whose name contains `name`. */
export async function clickControl(page: Page, name: string) {
  const [buttons, tabs, radios] = (['button', 'tab', 'radio'] as const).map((role) =>
    page.getByRole(role, { name }),
  );
  await buttons.or(tabs).or(radios).last().click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function choosePhoto(page: Page, controlName: string, photo: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, controlName),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo });
}
