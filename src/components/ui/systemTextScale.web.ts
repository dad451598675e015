const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A browser's `fontScale` is always 1; it tells its user's preference through the root's size. */
export function systemTextScale(): number {
  return scale;
}
