const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

const MAIN_DIRECTORY = 'android/app/src/main';
const WIDGET_SOURCE_PATH =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';
const SHORTCUT_LISTENER_PATH =
  'node_modules/expo-quick-actions/android/src/main/java/expo/modules.quickactions/QuickActionsReactActivityLifecycleListener.kt';

const EXPECTED_FILES = [
  'assets/fonts/Figtree_500Medium.ttf',
  'assets/fonts/Figtree_700Bold.ttf',
  'assets/fonts/Figtree_800ExtraBold.ttf',
  'assets/fonts/Ionicons.ttf',
  'java/app/levowing/widget/SmallWidget.java',
  'java/app/levowing/widget/MediumWidget.java',
  'res/mipmap-anydpi-v26/shortcut_dose.xml',
  'res/mipmap-anydpi-v26/shortcut_lab.xml',
  'res/mipmap-anydpi-v26/shortcut_symptom.xml',
];

function checkManifest(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const receivers = application.receiver.map(({ $ }) => [
    $['android:name'],
    $['android:exported'],
    $['android:label'],
  ]);
  assert.deepEqual(receivers, [
    ['.widget.SmallWidget', 'false', '@string/widget_small_label'],
    ['.widget.MediumWidget', 'false', '@string/widget_medium_label'],
  ]);
  // Gradle's manifest merger drops the library's provider because of this entry.
  const providers = application.provider.map(({ $ }) => [$['android:name'], $['tools:node']]);
  assert.deepEqual(providers, [['com.reactnativeandroidwidget.RNWidgetImageProvider', 'remove']]);
}

function checkWidgetResources(readMainFile, size) {
  const providerInfo = readMainFile(`res/xml/widgetprovider_${size}widget.xml`);
  assert.match(providerInfo, /android:updatePeriodMillis="1800000"/);
  assert.match(providerInfo, new RegExp(`"@drawable/${size}widget_preview"`));
  const [, descriptionName] = providerInfo.match(/android:description="@string\/(\w+)"/);
  assert.match(
    readMainFile('res/values/strings.xml'),
    new RegExp(`"${descriptionName}"[^>]*>@string/widget_${size}_summary<`),
  );
  for (const qualifier of ['', '-de', '-es']) {
    const strings = readMainFile(`res/values${qualifier}/widget_strings.xml`);
    assert.match(strings, new RegExp(`"widget_${size}_label">\\w`));
    assert.match(strings, new RegExp(`"widget_${size}_summary">\\w`));
    assert.ok(readMainFile(`res/drawable${qualifier}-xxhdpi/${size}widget_preview.png`));
  }
}

function checkPatches(readFile) {
  const widgetSource = readFile(WIDGET_SOURCE_PATH);
  assert.match(widgetSource, /setImageViewBitmap\(R\.id\.rn_widget_image_light, bitmap\)/);
  assert.match(widgetSource, /setImageViewBitmap\(R\.id\.rn_widget_image_dark, darkBitmap\)/);
  assert.doesNotMatch(widgetSource, /setImageViewUri|RNWidgetImageProvider\.\w/);
  assert.match(readFile(SHORTCUT_LISTENER_PATH), /handleShortcutIntent/);
}

module.exports = async function checkWidgetsAndShortcuts(projectDirectory) {
  const readFile = (filePath) => fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const readMainFile = (filePath) => readFile(path.join(MAIN_DIRECTORY, filePath));

  checkManifest(await XML.parseXMLAsync(readMainFile('AndroidManifest.xml')));
  checkWidgetResources(readMainFile, 'small');
  checkWidgetResources(readMainFile, 'medium');
  for (const filePath of EXPECTED_FILES) assert.ok(readMainFile(filePath), `${filePath} is empty`);
  assert.match(
    readMainFile('java/app/levowing/MainActivity.kt'),
    /removeExtra\("shortcut_data"\)[^}]*super\.onCreate/,
  );
  checkPatches(readFile);
};
