export interface PageSize {
  width: number;
  height: number;
}

const US_LETTER_ASPECT_RATIO = 8.5 / 11;

/** Returns the largest page that fits `maxWidth` and `maxHeight`. */
export function fitPage(maxWidth: number, maxHeight: number): PageSize {
  const width = Math.round(Math.min(maxWidth, maxHeight * US_LETTER_ASPECT_RATIO));
  return { width, height: Math.round(width / US_LETTER_ASPECT_RATIO) };
}
