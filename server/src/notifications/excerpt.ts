// Counts UTF-16 code units, which bounds the size in bytes: APNs and FCM refuse a payload over 4 KB.
const MAX_EXCERPT_LENGTH = 120;

const graphemeSegmenter = new Intl.Segmenter();

/** Shortens `text` to one line for a notification, without splitting an emoji or a Thai cluster. */
export function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const firstOmittedGrapheme = graphemeSegmenter.segment(line).containing(MAX_EXCERPT_LENGTH);
  return firstOmittedGrapheme ? `${line.slice(0, firstOmittedGrapheme.index)}…` : line;
}
