// Writes screenshots/<locale>-<width>/<scene>.png. Arguments select the scenes whose names contain them.
import { parseArgs } from 'node:util';

import { LOCALES } from '@hongdee/contract/locales';
import { exitUnlessMysqlUsable } from '@hongdee/dev/database';

import { createAccounts } from './accounts';
import { openScene } from './open-scene';
import type { PhoneOptions } from './phone-page';
import { type Preview, startPreview } from './preview';
import { listScenes } from './scenes';
import { TEXTS } from './texts';

const WIDTHS = [320, 390, 430] as const;
const ANIMATION_DURATION_MS = 500;

const { positionals: nameFilters } = parseArgs({ allowPositionals: true });

async function captureScenes(preview: Preview, options: PhoneOptions) {
  for (const scene of listScenes(TEXTS[options.locale])) {
    if (nameFilters.length > 0 && !nameFilters.some((filter) => scene.name.includes(filter))) continue;
    const page = await openScene(preview, scene, options).catch((cause) => {
      throw new Error(`Scene ${scene.name} did not open in locale ${options.locale}.`, { cause });
    });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${options.locale}-${options.width}/${scene.name}.png` });
    await page.close();
  }
}

await exitUnlessMysqlUsable();
const preview = await startPreview();
try {
  await createAccounts(preview);
  // One language at a time, because the account's locale decides the texts that the server writes.
  for (const locale of LOCALES)
    await Promise.all(WIDTHS.map((width) => captureScenes(preview, { locale, width })));
  console.log('The PNG files are in screenshots/.');
} finally {
  await preview.stopPreview();
}
