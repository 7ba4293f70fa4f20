import { pressButton, renderApp, typeText } from '../../../test/renderApp';

async function openDiscardConfirmation() {
  const focusedTitles = [];
  const moveFocus = (view) => focusedTitles.push(view.props.children);
  await renderApp({ screenReader: { moveFocus } });
  await pressButton(/TSH/);
  await typeText('Value', '2.1');
  await pressButton('Close');
  return focusedTitles;
}

test('a modal above another one takes the focus', async () => {
  expect(await openDiscardConfirmation()).toEqual([
    'Add result',
    expect.stringMatching(/^Discard/),
  ]);
});

test('closing the top modal returns the focus to the one below', async () => {
  const focusedTitles = await openDiscardConfirmation();
  await pressButton(/^Keep/);
  expect(focusedTitles.at(-1)).toBe('Add result');
});
