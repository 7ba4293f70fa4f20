const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'LevowingWidget',
  displayName: name,
  deploymentTarget: ios.deploymentTarget,
  entitlements: { [APP_GROUPS_KEY]: ios.entitlements[APP_GROUPS_KEY] },
});
