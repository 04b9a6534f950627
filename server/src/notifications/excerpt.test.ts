import { describe, expect, it } from 'vitest';

import { createExcerpt } from './excerpt';

describe('createExcerpt', () => {
  it('keeps a text of the maximum length', () => {
    expect(createExcerpt('ก'.repeat(120))).toBe('ก'.repeat(120));
  });

  it('ends a longer text with an ellipsis', () => {
    expect(createExcerpt('ก'.repeat(121))).toBe(`${'ก'.repeat(120)}…`);
  });

  it('joins lines', () => {
    expect(createExcerpt('งดจ่ายน้ำ\n\nชั้น 2')).toBe('งดจ่ายน้ำ ชั้น 2');
  });

  it.each(['ที่', '🚿', '🇹🇭'])('does not split %s', (grapheme) => {
    expect(createExcerpt('ก'.repeat(119) + grapheme)).toBe(`${'ก'.repeat(119)}…`);
  });

  it('omits a grapheme with thousands of combining marks', () => {
    expect(createExcerpt(`น้ำก${'\u0E49'.repeat(5000)}`)).toBe('น้ำ…');
  });
});
