import { buildPaidBill } from '@/testing/builders';

import { buildReceiptFileName, spellAmount } from './receipt-text';

it.each([
  ['0.01', 'หนึ่งสตางค์'],
  ['1.00', 'หนึ่งบาทถ้วน'],
  ['1.01', 'หนึ่งบาทหนึ่งสตางค์'],
  ['11.00', 'สิบเอ็ดบาทถ้วน'],
  ['21.00', 'ยี่สิบเอ็ดบาทถ้วน'],
  ['64.18', 'หกสิบสี่บาทสิบแปดสตางค์'],
  ['101.00', 'หนึ่งร้อยเอ็ดบาทถ้วน'],
  ['1001.00', 'หนึ่งพันเอ็ดบาทถ้วน'],
  ['4500.50', 'สี่พันห้าร้อยบาทห้าสิบสตางค์'],
  ['4501.01', 'สี่พันห้าร้อยเอ็ดบาทหนึ่งสตางค์'],
  ['1000001.00', 'หนึ่งล้านเอ็ดบาทถ้วน'],
  ['21000000.00', 'ยี่สิบเอ็ดล้านบาทถ้วน'],
  ['99999999.99', 'เก้าสิบเก้าล้านเก้าแสนเก้าหมื่นเก้าพันเก้าร้อยเก้าสิบเก้าบาทเก้าสิบเก้าสตางค์'],
])('spells %s as %s', (amount, expectedText) => {
  expect(spellAmount(amount)).toBe(expectedText);
});

it.each(['1', '4500', '99999999'])('spells every satang value of %s baht', (baht) => {
  const digitWords = ['สาม', 'สี่', 'ห้า', 'หก', 'เจ็ด', 'แปด', 'เก้า'];
  const tensWords = ['', 'ยี่', ...digitWords].map((word) => `${word}สิบ`);
  const numberWords = [
    ...['หนึ่ง', 'สอง', ...digitWords],
    ...tensWords.flatMap((tens) => ['', 'เอ็ด', 'สอง', ...digitWords].map((ones) => tens + ones)),
  ];

  const amounts = Array.from({ length: 100 }, (_, satang) => `${baht}.${String(satang).padStart(2, '0')}`);

  expect(amounts.map((amount) => spellAmount(amount).split('บาท')[1])).toEqual([
    'ถ้วน',
    ...numberWords.map((word) => `${word}สตางค์`),
  ]);
});

it.each([
  ['HD-000001', 'hongdee-receipt-2027-01-HD-000001.pdf'],
  ['../2570/01 #7?', 'hongdee-receipt-2027-01-2570-01-7.pdf'],
  ['เล่ม ๒ เลขที่ ๑๕', 'hongdee-receipt-2027-01-2-15.pdf'],
  ['ไม่มีเลข', 'hongdee-receipt-2027-01.pdf'],
])('names the file of receipt %s %s', (number, expectedName) => {
  expect(buildReceiptFileName({ ...buildPaidBill().receipt, number })).toBe(expectedName);
});
