const MAX_SYSTEM_FONT_SCALE = 2;

// The column width, in points, that text of scale 1 needs for no word to split.
const REQUIRED_WIDTHS = {interface: 215, reading: 120};

/**
 * Returns how far the system font scale may enlarge `textKind` (interface or
 * reading) on top of the app's own `scale`, in a column of `contentWidth`.
 */
export function getMaxFontScale(textKind, scale, contentWidth) {
  const fittingFontScale = contentWidth / REQUIRED_WIDTHS[textKind] / scale;
  return Math.min(MAX_SYSTEM_FONT_SCALE, Math.max(1, fittingFontScale));
}
