/**
 * Runs in the phone editor's page. It names the text box, which is what a screen reader meets, and mends what the
 * browser twin also mends: the caret after a change of list, and a long paste. It is text because a phone keeps no
 * source of its functions to send to the page.
 */
export const editorPageScript = (label: string): string => `{
  const box = document.getElementById('content');
  const attributes = ${JSON.stringify({ role: 'textbox', 'aria-multiline': 'true', 'aria-label': label })};
  for (const name in attributes) box.setAttribute(name, attributes[name]);

  const lettersBeforeCaret = () => {
    const { focusNode, focusOffset } = getSelection();
    const range = new Range();
    range.setStart(box, 0);
    if (box.contains(focusNode)) range.setEnd(focusNode, focusOffset);
    return range.toString().length;
  };
  let wanted = 0;
  const noteCaret = ({ data }) => (wanted = /^{"type":"(un)?orderedList"/.test(data) ? lettersBeforeCaret() : 0);
  const restoreCaret = () => {
    for (let left = wanted; left > 0 && lettersBeforeCaret() < wanted; left--) {
      getSelection().modify('move', 'forward', 'character');
    }
  };
  for (const target of [window, document]) {
    target.addEventListener('message', noteCaret, true);
    target.addEventListener('message', restoreCaret);
  }

  document.addEventListener('paste', (event) => {
    const innerText = event.clipboardData.getData('text/plain');
    if (!innerText.includes('\\n')) return;
    event.preventDefault();
    event.stopPropagation();
    const holder = Object.assign(document.createElement('div'), { innerText });
    document.execCommand('insertHTML', false, holder.innerHTML.replace(/(^| |<br>) /g, '$1&nbsp;'));
  }, true);
} true;`;
