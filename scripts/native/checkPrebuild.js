const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { REPOSITORY_DIRECTORY, runExpo } = require('./expoCli');

const CHECK_DIRECTORY = path.join(__dirname, 'checks');
const EXCLUDED_PATHS = ['.expo', '.git', 'android', 'dev', 'dist', 'ios', 'node_modules'];

// Prebuild replaces ios/ and android/ and can edit package.json, so it runs in a copy.
function copyProject(projectDirectory) {
  fs.cpSync(REPOSITORY_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATHS.includes(path.relative(REPOSITORY_DIRECTORY, source)),
  });
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
}

/**
 * Prebuilds both platforms and runs every file in checks/. A check exports one function, which
 * may be async, receives the directory that contains ios/ and android/, and throws on failure.
 */
async function checkPrebuild() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'levowing-prebuild-'));
  try {
    copyProject(projectDirectory);
    runExpo(['prebuild', '--no-install'], projectDirectory);
    const fileNames = fs.readdirSync(CHECK_DIRECTORY).filter((name) => name.endsWith('.js'));
    for (const fileName of fileNames) {
      const runCheck = require(path.join(CHECK_DIRECTORY, fileName));
      await runCheck(projectDirectory);
      console.log(`PASS ${fileName}`);
    }
  } finally {
    fs.rmSync(projectDirectory, { recursive: true, force: true });
  }
}

module.exports = { checkPrebuild };
