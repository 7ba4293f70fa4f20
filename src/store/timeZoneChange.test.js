import { launchStore } from '../../test/launchStore';

const CACHE_SIZE = 32;
const BERLIN_OFFSET_MIN = 60;
const NEW_YORK_OFFSET_MIN = -300;

/** Models Hermes, which reads the phone's zone only for an instant outside its cached intervals. */
function mockOffsetCache() {
  const phone = { utcOffsetMin: BERLIN_OFFSET_MIN };
  let cachedYears = [];
  let cachedOffsetMin;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function getCachedOffset() {
    const year = this.getUTCFullYear();
    if (!cachedYears.includes(year)) {
      cachedYears = [...cachedYears, year].slice(-CACHE_SIZE);
      cachedOffsetMin = phone.utcOffsetMin;
    }
    return -cachedOffsetMin;
  });
  return phone;
}

/** 01:00 on 12 January in Berlin is 19:00 on 11 January in New York. */
async function launchAndChangeZone() {
  const phone = mockOffsetCache();
  const app = await launchStore({ now: '2027-01-12T01:00' });
  phone.utcOffsetMin = NEW_YORK_OFFSET_MIN;
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a mark after a zone change has the dose date of the new zone', async () => {
  const { actions } = await launchAndChangeZone();
  const { doseLog } = await actions.markDoseTaken({ source: 'widget' });
  expect(doseLog).toMatchObject({ date: '2027-01-11', utcOffsetMin: NEW_YORK_OFFSET_MIN });
});

test('a foreground after a zone change makes Date use the new zone', async () => {
  const { actions } = await launchAndChangeZone();
  await actions.enterForeground();
  expect(new Date().getTimezoneOffset()).toBe(-NEW_YORK_OFFSET_MIN);
});
