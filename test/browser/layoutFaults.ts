/** Runs in the page. Lists text that is cut off, split or overlapped, and controls under 48 px. */
export function layoutFaults() {
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrollerOf = (element) =>
    !element || /auto/.test(getComputedStyle(element).overflow)
      ? element
      : scrollerOf(element.parentElement);

  function sticksOut(box, element) {
    for (let frame = element; frame; frame = frame.parentElement) {
      if (getComputedStyle(frame).overflowX === 'auto') return false;
      const { left, right, width } = frame.getBoundingClientRect();
      if (width > 0 && (box.left < left - 1 || box.right > right + 1)) return true;
    }
    return false;
  }

  const words = [];
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: node } = texts;
    if (!isShown(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^ \n–-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const box = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) faults.push(`split: ${word}`);
      else words.push({ word, box, scroller: scrollerOf(node.parentElement) });
      if (sticksOut(box, node.parentElement)) faults.push(`cut off: ${word}`);
    }
  }

  words.forEach((a, position) => {
    for (const b of words.slice(position + 1).filter(({ scroller }) => scroller === a.scroller)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (across > 1 && down > 6) faults.push(`overlap: ${a.word} and ${b.word}`);
    }
  });

  for (const control of document.querySelectorAll(
    'button, input, [role=tab], [role=radio], [role=link]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    // A link within a sentence is as tall as its line.
    const isInline = getComputedStyle(control).display === 'inline';
    if (isShown(control) && !isInline && Math.min(width, height) < 47.5)
      faults.push(`small: ${control.ariaLabel}`);
  }
  return [...new Set(faults)];
}
