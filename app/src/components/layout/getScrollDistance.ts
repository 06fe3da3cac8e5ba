type VerticalBounds = { top: number; bottom: number };

/** Returns the smallest change of scroll offset that shows as much of `target` as fits in `viewport`. */
export function getScrollDistance(
  viewport: VerticalBounds,
  target: VerticalBounds,
): number {
  const distanceToAlignTops = target.top - viewport.top;
  const distanceToAlignBottoms = target.bottom - viewport.bottom;
  if (distanceToAlignTops > 0 && distanceToAlignBottoms > 0) {
    return Math.min(distanceToAlignTops, distanceToAlignBottoms);
  }
  if (distanceToAlignTops < 0 && distanceToAlignBottoms < 0) {
    return Math.max(distanceToAlignTops, distanceToAlignBottoms);
  }
  return 0;
}
