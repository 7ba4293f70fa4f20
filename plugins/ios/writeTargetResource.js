const fs = require('node:fs');
const path = require('node:path');

const TARGET_DIRECTORIES = ['targets/widget', 'targets/watch'];

/** Adds a file to the widget and the watch app, which bundle everything in their directories. */
function writeTargetResource(projectRoot, fileName, contents) {
  for (const targetDirectory of TARGET_DIRECTORIES) {
    const outputDirectory = path.join(projectRoot, targetDirectory, 'generated');
    fs.mkdirSync(outputDirectory, { recursive: true });
    fs.writeFileSync(path.join(outputDirectory, fileName), contents);
  }
}

module.exports = { writeTargetResource };
