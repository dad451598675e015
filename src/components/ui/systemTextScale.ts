/** How much the user has enlarged text. */
export function systemTextScale(fontScale: number): number {
  return fontScale;
}
