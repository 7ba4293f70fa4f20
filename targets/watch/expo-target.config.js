/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name }) => ({
  type: 'watch',
  name: 'LevowingWatch',
  displayName: name,
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
});
