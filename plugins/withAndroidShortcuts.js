const { withMainActivity, withPlugins } = require('expo/config-plugins');

const ICON_NAMES = ['shortcut_dose', 'shortcut_symptom', 'shortcut_lab'];
const ICON_BACKGROUND_COLOR = '#EEF5F0';
const SUPER_ON_CREATE = 'super.onCreate(null)';

// Only MainActivity sees savedInstanceState: it passes null on to the libraries.
const REPLAY_GUARD = `// Android repeats a task's first intent when it restores the task or reopens it from Recents.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.removeExtra("shortcut_data")
    `;

function addReplayGuard(modConfig) {
  const { contents } = modConfig.modResults;
  if (contents.includes(REPLAY_GUARD)) return modConfig;
  if (!contents.includes(SUPER_ON_CREATE)) {
    throw new Error(`MainActivity has no "${SUPER_ON_CREATE}" to insert the replay guard before`);
  }
  modConfig.modResults.contents = contents.replace(SUPER_ON_CREATE, REPLAY_GUARD + SUPER_ON_CREATE);
  return modConfig;
}

/** Adds the launcher shortcuts' icons, and keeps a relaunch from running an old shortcut again. */
module.exports = function withAndroidShortcuts(config) {
  const iconEntries = ICON_NAMES.map((name) => [
    name,
    { foregroundImage: `./assets/launcher/${name}.png`, backgroundColor: ICON_BACKGROUND_COLOR },
  ]);
  return withPlugins(config, [
    ['expo-quick-actions', { androidIcons: Object.fromEntries(iconEntries) }],
    [withMainActivity, addReplayGuard],
  ]);
};
