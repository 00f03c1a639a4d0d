export const TEXT_SCALE = {min: 0.8, max: 2.5, step: 0.1, base: 1};
export const UI_SCALE = {min: 0.85, max: 1.3, step: 0.05, base: 1};
export const AUTO_SCROLL_SPEED = {min: 1, max: 10, step: 1, base: 4};

/** Returns the step of `range` that is nearest to `value`. */
export function snapToRange(value, {min, max, step}) {
  const snappedValue = Number((Math.round(value / step) * step).toFixed(2));
  return Math.min(max, Math.max(min, snappedValue));
}
