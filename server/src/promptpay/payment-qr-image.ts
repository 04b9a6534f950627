import { formatPeriod } from '@hongdee/contract/date-format';
import type { Locale } from '@hongdee/contract/locales';
import { formatBaht } from '@hongdee/contract/money';
import type { PromptPay } from '@hongdee/contract/schemas/promptpay';
import { anyId } from 'promptparse/generate';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { renderTextLine } from './text-image';

const IMAGE_WIDTH = 720;
const IMAGE_HEIGHT = 900;
const QUIET_ZONE_MODULES = 4;
const AMOUNT_BOX = { left: 32, top: 720, width: 656, height: 88 };
const CAPTION_BOX = { left: 32, top: 816, width: 656, height: 56 };

const PROXY_TYPES = { phone: 'MSISDN', tax_id: 'NATID', e_wallet: 'EWALLETID' } as const;
const ROOM_LABELS: Record<Locale, string> = { th: 'ห้อง', en: 'Room' };

interface PaymentQr {
  promptPay: PromptPay;
  /** Must be positive: promptparse omits an amount of 0. */
  amount: string;
  roomNumber: string;
  period: string;
  locale: Locale;
}

/** Returns a PNG with the QR code in a square at the top, and the amount, room and period below it. */
export async function renderPaymentQr({
  promptPay,
  amount,
  roomNumber,
  period,
  locale,
}: PaymentQr): Promise<Buffer> {
  const payload = anyId({ type: PROXY_TYPES[promptPay.type], target: promptPay.id, amount: Number(amount) });
  const qrSvg = await QRCode.toString(payload, {
    type: 'svg',
    width: IMAGE_WIDTH,
    margin: QUIET_ZONE_MODULES,
  });
  const caption = `${ROOM_LABELS[locale]} ${roomNumber} · ${formatPeriod(period, locale)}`;

  return sharp({ create: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 3, background: 'white' } })
    .composite([
      { input: Buffer.from(qrSvg), left: 0, top: 0 },
      await renderTextLine({ text: formatBaht(amount), fontWeight: 'Bold', fontSize: 80, box: AMOUNT_BOX }),
      await renderTextLine({ text: caption, fontWeight: 'Regular', fontSize: 36, box: CAPTION_BOX }),
    ])
    .removeAlpha()
    .png()
    .toBuffer();
}
