// Runs the `*.zones.test.js` suites once per time zone. A process cannot change its zone in Jest.
const { execFileSync } = require('node:child_process');

// The default run covers Europe/Berlin.
const TIME_ZONES = [
  'America/Los_Angeles',
  'Asia/Kolkata', // Half-hour offset.
  'Australia/Lord_Howe', // Southern DST of 30 minutes.
  'America/Santiago', // Southern DST at midnight.
  'Pacific/Kiritimati', // UTC+14.
];

for (const timeZone of TIME_ZONES) {
  console.log(`Time zone: ${timeZone}`);
  const jestArguments = ['zones.test.js', '--selectProjects', 'logic'];
  execFileSync(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    env: { ...process.env, TEST_TZ: timeZone },
    stdio: 'inherit',
  });
}
