import { formatDeletionDate, formatPhone, getInitials } from './profile-text';

it.each([
  ['test tenant', 'TT'],
  ['First Middle Last', 'FM'],
  ['ผู้เช่า ทดสอบ', 'ผท'],
  ['เช่า แอป', 'ชอ'],
  ['ใหม่', 'ห'],
  ['🌸 Test 🌸Tenant', 'TT'],
  ['😀😀', '😀'],
  ['👩🏽‍🎓', '👩🏽‍🎓'],
  ['🇹🇭🇯🇵', '🇹🇭'],
  ['❤️', '❤️'],
])('gives %s the initials %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

it.each([
  ['0812345678', '081-234-5678'],
  ['021234567', '02-123-4567'],
  ['053123456', '053-123-456'],
  ['+12025550100', '+12025550100'],
])('formats the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

it.each([
  ['2027-01-05T16:59:00Z', '4 Feb 2027'],
  ['2027-01-05T17:00:00Z', '5 Feb 2027'],
])('dates a deletion requested at %s as %s in Bangkok', (requestedAt, expectedText) => {
  expect(formatDeletionDate(requestedAt, 'en')).toBe(expectedText);
});
