const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { REPOSITORY_DIRECTORY, runExpo } = require('./expoCli');

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.expo', 'native-export');
const MAX_IOS_EXPORT_BYTES = 6_400_000;

// Source map paths start at the repository root, for example "/src/domain/streak.js".
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch.startsWith('arm'));

const formatMegabytes = (sizeBytes) => `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
const getFileSize = (filePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
const readJson = (filePath) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, filePath)));

function exportBundles() {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  runExpo(args, REPOSITORY_DIRECTORY);
  return readJson('metadata.json').fileMetadata;
}

function checkSources(platform, { bundle }) {
  const { sources } = readJson(`${bundle}.map`);
  // If the path format changed, DEVELOPMENT_SOURCE_PATTERN would silently match nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map lacks ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${platform} bundle contains ${developmentSources}`);
  console.log(`PASS ${platform} bundle: ${sources.length} modules, none from dev/ or test/`);
}

function checkIosSize({ bundle, assets }) {
  const codeBytes = getFileSize(bundle);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce((sum, assetPath) => sum + getFileSize(assetPath), 0);
  const totalBytes = codeBytes + assetBytes;
  console.log(
    `iOS export: ${formatMegabytes(totalBytes)} (assets ${formatMegabytes(assetBytes)}, ` +
      `${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'} ${formatMegabytes(codeBytes)})`,
  );
  assert.ok(
    totalBytes <= MAX_IOS_EXPORT_BYTES,
    `iOS export is ${totalBytes} bytes; expected <= ${MAX_IOS_EXPORT_BYTES}`,
  );
}

/** Exports the production entry for both platforms, then checks its modules and size. */
function checkBundles() {
  try {
    const { ios, android } = exportBundles();
    checkSources('iOS', ios);
    checkSources('Android', android);
    checkIosSize(ios);
  } finally {
    fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
}

module.exports = { checkBundles };
