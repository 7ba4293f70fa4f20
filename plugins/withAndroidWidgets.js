const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const { upsertComponent } = require('./android/upsertComponent');
const { RESOURCE_QUALIFIERS, writeLocalizedStrings } = require('./android/writeLocalizedStrings');
const { readMessages } = require('./readMessages');

const IMAGE_PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
// The shortest period that Android allows.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONT_PATHS = [
  require.resolve('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf'),
  require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
  require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
];

// Each `name` selects a layout in src/widgets/android/layouts.js.
const WIDGETS = [
  { name: 'SmallWidget', size: 'small', minWidth: '110dp', targetCellWidth: 2 },
  { name: 'MediumWidget', size: 'medium', minWidth: '250dp', targetCellWidth: 4 },
];

const getPreviewPath = (size, language) => `./assets/launcher/widget_${size}_${language}.png`;

function buildWidgetConfig({ size, ...widget }) {
  return {
    ...widget,
    label: `@string/widget_${size}_label`,
    description: `@string/widget_${size}_summary`,
    previewImage: getPreviewPath(size, 'en'),
    minHeight: '110dp',
    targetCellHeight: 2,
    // A fixed height keeps the light and dark bitmaps within the memory limit of RemoteViews.
    resizeMode: 'horizontal',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

function buildPickerStrings(language) {
  const { widgetPicker } = readMessages(language, 'shortcuts');
  return WIDGETS.flatMap(({ size }) =>
    Object.entries(widgetPicker[size]).map(([key, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name: `widget_${size}_${key}`, value }),
    ),
  );
}

async function writePickerResources(modConfig) {
  const { projectRoot, platformProjectRoot } = modConfig.modRequest;
  const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
  await writeLocalizedStrings(resourceDirectory, 'widget_strings.xml', buildPickerStrings);
  for (const [language, qualifier] of Object.entries(RESOURCE_QUALIFIERS)) {
    for (const { name, size } of WIDGETS) {
      const drawablePath = `drawable${qualifier}-xxhdpi/${name.toLowerCase()}_preview.png`;
      fs.cpSync(
        path.join(projectRoot, getPreviewPath(size, language)),
        path.join(resourceDirectory, drawablePath),
      );
    }
  }
  return modConfig;
}

// The library exports this provider with no permission. Its patch in patches/ makes it unused.
function removeImageProvider(modConfig) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const removal = { $: { 'android:name': IMAGE_PROVIDER_NAME, 'tools:node': 'remove' } };
  upsertComponent(application, 'provider', removal);
  return modConfig;
}

/** Declares the two home screen widgets and their entries in the widget picker. */
module.exports = function withAndroidWidgets(config) {
  return withPlugins(config, [
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets: WIDGETS.map(buildWidgetConfig) }],
    [withDangerousMod, ['android', writePickerResources]],
    [withAndroidManifest, removeImageProvider],
  ]);
};
