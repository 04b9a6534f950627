import { colors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2, for `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('measures %s on white as %f:1', (color, expectedContrast) => {
  expect(calculateContrast(color, '#FFFFFF')).toBeCloseTo(expectedContrast);
});

it.each([
  ...['text', 'textSecondary', 'primary'].flatMap((name) => [
    [`${name} on a card`, colors[name], colors.surface],
    [`${name} on the screen background`, colors[name], colors.background],
  ]),
  ...['primary', 'amountDue', 'badge', 'photoBackdrop'].map((name) => [
    `inverse text on ${name}`,
    colors.textInverse,
    colors[name],
  ]),
  ...Object.entries(tones).map(([name, tone]) => [
    `a ${name} pill or banner`,
    tone.foreground,
    tone.background,
  ]),
  ...['success', 'neutral', 'danger'].map((name) => [
    `a ${name} toast`,
    colors.textInverse,
    tones[name].foreground,
  ]),
  ...['warning', 'success', 'info', 'neutral'].map((name) => [
    `a link in a ${name} banner`,
    colors.primary,
    tones[name].background,
  ]),
  ['the button of the amount-due card', colors.amountDue, colors.surface],
  ['an error on a card', tones.danger.foreground, colors.surface],
  ['an error on the screen background', tones.danger.foreground, colors.background],
])('gives %s a contrast of 4.5:1', (_, foreground, background) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
