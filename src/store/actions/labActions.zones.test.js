import { buildData, buildLabResult } from '../../../test/builders';
import { launchStore, relaunchStore } from '../../../test/launchStore';

test('a result dated 1 March still shows 1 March after it is saved again', async () => {
  const data = buildData({ labResults: [buildLabResult('2027-03-01', 2.1)] });
  const { actions, services } = await launchStore({ now: '2027-03-05T12:00', data });
  await actions.saveLabResult(data.labResults[0]);
  const { formatter, labResults } = (await relaunchStore(services)).getState();
  expect(formatter.formatDate(labResults[0].date)).toBe('1 March');
});

describe.each(['00:01', '23:59'])('on 1 March at %s', (time) => {
  const now = `2027-03-01T${time}`;

  test('saveLabResult accepts 1 March', async () => {
    const { actions, getState } = await launchStore({ now });
    await actions.saveLabResult(buildLabResult('2027-03-01', 2.1));
    expect(getState().labResults).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('saveLabResult rejects 2 March', async () => {
    const { actions } = await launchStore({ now });
    const fields = buildLabResult('2027-03-02', 2.1);
    await expect(actions.saveLabResult(fields)).rejects.toThrow('errors.futureDate');
  });
});
