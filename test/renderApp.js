import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { App } from '../App';
import { FakeDateTimePicker, FakeWebView } from '../dev/nativeViews.fake';
import { MODAL_TRANSITION_MS } from '../src/constants/theme';
import { TAB_ROLE } from '../src/navigation/TabBar';
import { createAppStore } from '../src/store/createAppStore';
import { setLocalTime } from './builders';
import { createTestServices } from './launchStore';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const appStateListeners = new Set();

/** Runs pending promises and the timers of the next `durationMs`, leaving the clock where it was. */
export async function flushUpdates(durationMs = MODAL_TRANSITION_MS) {
  const startMs = Date.now();
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    jest.setSystemTime(startMs);
  });
}

/** Mounts App on existing `services` and waits until its history is loaded. */
export async function mountApp(services) {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const store = createAppStore(services);
  render(<App services={services} store={store} />);
  do {
    await flushUpdates();
  } while (store.getState().status === 'ready' && store.getState().unloadedMonthKeys.length > 0);
  return { services, store, actions: store.actions, getState: store.getState };
}

/** Renders the whole app with fakes; takes the options of `createTestServices`. */
export async function renderApp(options) {
  const nativeViews = { DateTimePicker: FakeDateTimePicker, WebView: FakeWebView };
  return mountApp(await createTestServices({ ...nativeViews, ...options }));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates(0);
}

/** Sets the open date or time picker to `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(value) {
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), value);
  await flushUpdates(0);
}

/** Moves the clock while the app stays open. */
export async function advanceClockTo(localTime) {
  setLocalTime(localTime);
  await flushUpdates(1000);
}

/** @param {'active' | 'background'} appState */
export async function changeAppState(appState) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  await flushUpdates();
}
