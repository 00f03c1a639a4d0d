const MAX_SYSTEM_FONT_SCALE = 2;

// The column width, in points, that text of scale 1 needs for no word to split.
const REQUIRED_WIDTHS = {interface: 215, reading: 120};

/**
 * Multiplies the app's own `scale` for `textKind` (interface or reading) by the
 * system's `fontScale`, as far as a column of `contentWidth` allows.
 */
export function combineScales(textKind, scale, {fontScale, contentWidth}) {
  const fittingScale = Math.max(
    scale,
    contentWidth / REQUIRED_WIDTHS[textKind],
  );
  return Math.min(
    scale * Math.min(fontScale, MAX_SYSTEM_FONT_SCALE),
    fittingScale,
  );
}
