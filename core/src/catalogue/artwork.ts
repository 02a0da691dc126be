const MAX_ARTWORK_WIDTH = 1920;

/** The pixel widths that the artwork route serves, through its `width` parameter. */
export const ARTWORK_WIDTHS = [120, 240, 360, 640, 1280, MAX_ARTWORK_WIDTH];

/** Returns the smallest served width that covers `pixelWidth`. */
export function selectArtworkWidth(pixelWidth: number): number {
  return ARTWORK_WIDTHS.find(width => width >= pixelWidth) ?? MAX_ARTWORK_WIDTH;
}
