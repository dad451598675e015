/** A browser scrolls a focused field into view by itself. */
export function useBottomInset(): number {
  return 0;
}
