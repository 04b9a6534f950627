import { clickControl, createPhonePage, type PhoneOptions } from './phone-page';
import type { Preview } from './preview';
import type { Scene } from './scenes';

/** Returns a page that shows `scene` with nothing still loading. The caller closes it. */
export async function openScene(
  preview: Preview,
  { email, steps, billsFault }: Scene,
  options: PhoneOptions,
) {
  const page = await createPhonePage(preview, options, email);
  if (billsFault)
    await page.route(`${preview.apiUrl}/bills`, (route) => billsFault === 'error' && route.abort());

  await page.goto(preview.appUrl);
  await page.getByRole('button').first().waitFor();
  for (const step of steps) await (typeof step === 'string' ? clickControl(page, step) : step(page));
  if (billsFault !== 'loading') await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  return page;
}
