// On a failure, these say what was looked for and all that the screen held.

function matcher(verb, find, describe) {
  return function (screen, wanted) {
    const pass = find(screen, wanted).length > 0;
    const held = () =>
      find(screen, pass ? wanted : /./)
        .map(describe)
        .join('\n');
    return {
      pass,
      message: () =>
        `Expected the screen ${pass ? 'not ' : ''}to ${verb} ${wanted}. It has:\n${held()}`,
    };
  };
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

expect.extend({
  toShow: matcher('show', (screen, text) => screen.queryAllByText(text), textOf),
  /** To a screen reader. */
  toSay: matcher('say', (screen, label) => screen.queryAllByLabelText(label), labelOf),
});
