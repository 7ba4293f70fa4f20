// More than the 32 intervals of Hermes's LocalTimeOffsetCache.
const PROBE_COUNT = 40;
const FIRST_PROBE_YEAR = 1971;

/**
 * Makes `Date` use the phone's current time zone. Hermes caches the zone's offsets for the life of
 * the process and React Native never resets that cache. Hermes reads the zone again only on a
 * cache miss, so this looks up enough distant instants to replace every cached interval.
 * See https://github.com/facebook/hermes/issues/1751.
 */
export function refreshTimeZone() {
  for (let probeIndex = 0; probeIndex < PROBE_COUNT; probeIndex += 1) {
    new Date(Date.UTC(FIRST_PROBE_YEAR + probeIndex, 0)).getTimezoneOffset();
  }
}
