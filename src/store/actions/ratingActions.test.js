import { buildData, buildDoseLogs } from '../../../test/builders';
import { launchStore, relaunchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';

function launchWithSixDayStreak(options) {
  const doseLogs = buildDoseLogs('2027-01-05', '2027-01-10');
  return launchStore({ data: buildData({ doseLogs }), ...options });
}

async function markSeventhDoseInBackground() {
  const app = await launchWithSixDayStreak();
  app.actions.leaveForeground();
  await app.actions.markDoseTaken({ source: 'lock' });
  return app;
}

async function getRequestCount({ services }) {
  await jest.advanceTimersByTimeAsync(0);
  return services.deviceState.getState().reviewRequestCount;
}

test('a mark in the background requests no prompt', async () => {
  expect(await getRequestCount(await markSeventhDoseInBackground())).toBe(0);
});

test('the next foreground requests the prompt for a mark made in the background', async () => {
  const app = await markSeventhDoseInBackground();
  await app.actions.enterForeground();
  expect(await getRequestCount(app)).toBe(1);
});

test('two parallel checks request one prompt', async () => {
  const app = await markSeventhDoseInBackground();
  app.store.setState({ isForeground: true });
  await Promise.all([app.actions.checkRatingPrompt(), app.actions.checkRatingPrompt()]);
  expect(await getRequestCount(app)).toBe(1);
});

test('a relaunch does not repeat the prompt', async () => {
  const app = await markSeventhDoseInBackground();
  await app.actions.enterForeground();
  expect(await getRequestCount(await relaunchStore(app.services))).toBe(1);
});

test('no prompt is requested over an open modal', async () => {
  const app = await markSeventhDoseInBackground();
  app.actions.openModal('gaps');
  await app.actions.enterForeground();
  expect(await getRequestCount(app)).toBe(0);
});

test('no prompt is requested when its time cannot be stored', async () => {
  silenceErrorLog();
  const app = await markSeventhDoseInBackground();
  app.services.storage.failAfterWrites(0);
  await app.actions.enterForeground();
  expect(await getRequestCount(app)).toBe(0);
});

test('a mark resolves while the review request is still pending', async () => {
  const review = { requestReview: () => new Promise(() => {}) };
  const { actions } = await launchWithSixDayStreak({ review });
  expect(await actions.markDoseTaken()).toMatchObject({ isNew: true });
});
