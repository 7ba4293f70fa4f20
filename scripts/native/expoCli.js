const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline and without prompts. Throws on a non-zero exit code. */
function runExpo(args, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = { REPOSITORY_DIRECTORY, runExpo };
