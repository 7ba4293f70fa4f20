// Verifies the iOS and Android builds as far as is possible without Xcode or the Android SDK.
const { checkBundles } = require('./native/checkBundles');
const { checkPrebuild } = require('./native/checkPrebuild');

async function checkNative() {
  await checkPrebuild();
  checkBundles();
}

checkNative().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
