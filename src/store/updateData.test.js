import * as fc from 'fast-check';
import { buildDoseLog, setLocalTime } from '../../test/builders';
import { commandArbitrary, runCommand } from '../../test/commandArbitraries';
import { launchStore, relaunchStore } from '../../test/launchStore';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { BACKUP_DATA, readAppData, readDataAfterRelaunch } from '../../test/storedData';
import { addDoseLog } from '../domain/doseLogs';
import { ValidationError } from '../domain/ValidationError';

const SEED = 2027;

// The mark at 00:10 gets the late-dose offer, which moves it into January.
const INITIAL_DATA = {
  ...BACKUP_DATA,
  settings: { ...BACKUP_DATA.settings, mode: 'morning', doseTime: '07:00' },
  months: addDoseLog(BACKUP_DATA.months, buildDoseLog('2027-02-01T00:10')),
};

/** Resolves to whether the command resolved, which is when a screen shows it as saved. */
async function tryCommand(app, command) {
  try {
    await runCommand(app, command);
    return true;
  } catch (error) {
    if (error instanceof ValidationError || error.message.startsWith('Simulated')) return false;
    throw error;
  }
}

/**
 * Runs each `{ command, writeLimit?, isKilled? }`; a null step is skipped. The time and the ids of
 * a step depend only on its index, so two runs can be compared.
 */
async function runSteps(steps) {
  // Scheduling reminders would take most of the run time.
  const deviceState = { notificationPermission: 'denied' };
  let app = await launchStore({ data: INITIAL_DATA, now: '2027-02-01T00:20', deviceState });
  const { services } = app;
  const { storage } = services;
  const results = [];

  for (const [index, step] of steps.entries()) {
    if (!step) continue;
    let idCount = 0;
    services.createId = () => `${index}-${idCount++}`;
    setLocalTime(`2027-02-01T00:${21 + index}`);

    storage.writtenKeys.length = 0;
    storage.failAfterWrites(step.writeLimit ?? Infinity);
    const isSaved = await tryCommand(app, step.command);
    results[index] = { isSaved, writeCount: storage.writtenKeys.length };
    storage.failAfterWrites(Infinity);

    if (step.isKilled) app = await relaunchStore(services);
    else await app.actions.processPendingEvents();
  }
  const shownData = await readAppData(app);
  return { results, shownData, storedData: await readDataAfterRelaunch(services) };
}

beforeEach(silenceErrorLog);

test('a kill at each write of an action leaves the data from before it or after it', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 3 }),
    commandArbitrary,
    async (earlierCommands, command) => {
      const earlierSteps = earlierCommands.map((earlierCommand) => ({ command: earlierCommand }));
      const runBefore = await runSteps(earlierSteps);
      const runAfter = await runSteps([...earlierSteps, { command }]);

      for (let writeLimit = 0; writeLimit <= runAfter.results.at(-1).writeCount; writeLimit++) {
        const run = await runSteps([...earlierSteps, { command, writeLimit, isKilled: true }]);
        const expectedRun = run.results.at(-1).isSaved ? runAfter : runBefore;
        expect(run.storedData).toEqual(expectedRun.shownData);
      }
    },
  );
  const examples = [
    [[], ['moveDoseToPreviousDate', '2027-02-01']],
    [[], ['restoreBackup', BACKUP_DATA]],
    [[], ['deleteAllData']],
  ];
  await fc.assert(property, { seed: SEED, numRuns: 50, examples });
});

test('a sequence with write failures and kills keeps exactly the actions shown as saved', async () => {
  const stepArbitrary = fc.record({
    command: commandArbitrary,
    writeLimit: fc.constantFrom(0, 1, 2, 3, 5, Infinity),
    isKilled: fc.boolean(),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { results, shownData, storedData } = await runSteps(steps);
    const expectedRun = await runSteps(
      steps.map(({ command }, index) => (results[index].isSaved ? { command } : null)),
    );
    expect(shownData).toEqual(expectedRun.shownData);
    expect(storedData).toEqual(expectedRun.shownData);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});
