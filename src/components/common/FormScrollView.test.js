import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createFakeLocale } from '../../../dev/locale.fake';
import { pressButton, renderApp } from '../../../test/renderApp';

const VIEWPORT_FRAME = [0, 100, 390, 500];
const FRAME_BELOW_VIEWPORT = [0, 500, 390, 400];
const { scrollTo } = ScrollView.prototype;

async function openLabForm(options) {
  await renderApp(options);
  await pressButton(/TSH/);
}

beforeEach(() => {
  scrollTo.mockClear();
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: (callback) => callback(...VIEWPORT_FRAME),
  });
  View.prototype.measureInWindow.mockImplementation((callback) =>
    callback(...FRAME_BELOW_VIEWPORT),
  );
});

test('an inline picker that opens below the viewport scrolls into it', async () => {
  await openLabForm();
  await pressButton(/^Date/);
  fireEvent(screen.getByTestId('dateTimePicker'), 'layout');
  expect(scrollTo).toHaveBeenCalledWith({ y: 312 });
});

test.each([
  ['reveals the focused input', ['focus'], 1],
  ['does not scroll back to a blurred input', ['focus', 'blur'], 0],
])('a resized viewport %s', async (_description, eventNames, expectedScrollCount) => {
  await openLabForm();
  const input = screen.getByLabelText('Value');
  eventNames.forEach((eventName) => fireEvent(input, eventName));
  scrollTo.mockClear();
  fireEvent(input, 'layout');
  expect(scrollTo).toHaveBeenCalledTimes(expectedScrollCount);
});

test('the bar above the decimal pad is translated', async () => {
  await openLabForm({ locale: createFakeLocale('de-DE') });
  expect(screen.getByLabelText('Wert')).toHaveProp('inputAccessoryViewButtonLabel', 'Fertig');
});
