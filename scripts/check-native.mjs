/** Checks what can be checked of the phone projects with no SDK. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { reactNative } from './reactNativeCli.mjs';

const ON_BOTH = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  'react-native-gesture-handler',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

const read = path => readFileSync(path, 'utf8');
const filesUnder = folder =>
  readdirSync(folder, { recursive: true }).map(name => join(folder, name));

const { dependencies, project } = JSON.parse(reactNative('config'));
const linked = platform =>
  Object.values(dependencies).filter(library => library.platforms[platform]);
const namesOf = libraries => libraries.map(({ name }) => name).sort();

test('autolinking finds each library, on the platforms that it is for', () => {
  assert.equal(project.android.packageName, 'com.trademath.calculator');
  assert.deepEqual(
    namesOf(linked('android')),
    [...ON_BOTH, 'react-native-share'].sort(),
  );
  assert.deepEqual(
    namesOf(linked('ios')),
    [
      ...ON_BOTH,
      'react-native-file-access',
      'react-native-haptic-feedback',
    ].sort(),
  );
});

for (const platform of ['android', 'ios']) {
  test(`codegen writes the ${platform} bindings`, () => {
    const out = `build/codegen-${platform}`;
    rmSync(out, { recursive: true, force: true });
    reactNative('codegen', '--platform', platform, '--outputPath', out);
    const written = filesUnder(out).join('\n');
    for (const library of [
      'AsyncStorage',
      'gesturehandler',
      'rnscreens',
      'DocumentPicker',
      platform === 'ios' ? 'FileAccess' : 'RNShare',
      'rnsvg',
    ]) {
      assert.match(written, new RegExp(library, 'i'));
    }
  });
}

test('no release manifest asks for a permission', () => {
  const manifests = [
    'android/app',
    'node_modules/react-native/ReactAndroid',
    ...linked('android').map(library => library.platforms.android.sourceDir),
  ]
    .flatMap(folder => filesUnder(join(folder, 'src')))
    .filter(
      path => /AndroidManifest\w*\.xml$/.test(path) && !/src.debug/.test(path),
    );
  assert.ok(manifests.length > 5);
  assert.deepEqual(
    manifests.filter(path => read(path).includes('uses-permission')),
    [],
  );
});

test('release builds are not signed with the debug key', () => {
  const gradle = read('android/app/build.gradle');
  assert.equal(gradle.match(/signingConfigs\.debug/g).length, 1);
});

test('iOS asks for no permission, and declares no data collected', () => {
  assert.doesNotMatch(read('ios/TradeMath/Info.plist'), /UsageDescription/);
  const manifests = ['ios/TradeMath', ...linked('ios').map(({ root }) => root)]
    .flatMap(filesUnder)
    .filter(path => path.endsWith('.xcprivacy'));
  assert.ok(manifests.includes(join('ios/TradeMath/PrivacyInfo.xcprivacy')));
  for (const manifest of manifests.map(read)) {
    assert.doesNotMatch(manifest, /NSPrivacyCollectedDataType</);
    assert.doesNotMatch(manifest, /NSPrivacyTracking<\/key>\s*<true/);
  }
});

const iosSourceOf = ({ root }) =>
  filesUnder(root)
    .filter(path => /\.(mm?|swift|h|podspec)$/.test(path))
    .filter(path => !path.slice(root.length).includes('node_modules'))
    .map(read)
    .join('\n');

/** App Store Connect wants a permission text from any app that links these. */
const GUARDED =
  /\b(PHPhotoLibrary|PHAsset|ALAssetsLibrary|UIImageWriteToSavedPhotosAlbum|UIImagePickerController|AVCaptureDevice|CLLocationManager|CNContactStore|EKEventStore)/;

test('no library on iOS calls the photo library, or anything else that takes a permission', () => {
  assert.match(iosSourceOf(dependencies['react-native-share']), GUARDED);
  assert.deepEqual(
    namesOf(linked('ios').filter(one => GUARDED.test(iosSourceOf(one)))),
    [],
  );
});

/** Apple's categories of call that need a stated reason. */
const NEEDS_A_REASON = {
  DiskSpace: /\b(f?statv?fs\(|[sS]ystemFreeSize|[vV]olumeAvailableCapacity)/,
  FileTimestamp: /[mM]odificationDate|[cC]reationDate/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
  ActiveKeyboards: /activeInputModes/,
};

test('the privacy manifest gives a reason for each call that needs one', () => {
  const source = linked('ios').map(iosSourceOf).join('\n');
  const called = Object.keys(NEEDS_A_REASON).filter(category =>
    NEEDS_A_REASON[category].test(source),
  );
  // The storage library's SQLite asks for disk space, and comes compiled.
  for (const category of ['DiskSpace', ...called]) {
    assert.match(
      read('ios/TradeMath/PrivacyInfo.xcprivacy'),
      new RegExp(
        `Category${category}</string>\\s*<key>NSPrivacyAccessedAPITypeReasons</key>\\s*<array>\\s*<string>\\w{4}\\.\\d`,
      ),
    );
  }
});

test('iOS starts React Native from a scene, as the iOS 27 SDK requires', () => {
  assert.match(
    read('ios/TradeMath/Info.plist'),
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
  );
  assert.match(
    read('ios/TradeMath/SceneDelegate.swift'),
    /class SceneDelegate: .*UIWindowSceneDelegate[^]*UIWindow\(windowScene:[^]*startReactNative/,
  );
  assert.doesNotMatch(
    read('ios/TradeMath/AppDelegate.swift'),
    /UIWindow\(|startReactNative/,
  );
  assert.match(
    read('ios/TradeMath.xcodeproj/project.pbxproj'),
    /SceneDelegate.swift in Sources \*\/,/,
  );
});

test('iOS bundles and registers every font, and has its icon', () => {
  const plist = read('ios/TradeMath/Info.plist');
  const xcode = read('ios/TradeMath.xcodeproj/project.pbxproj');
  const fonts = filesUnder('assets/fonts').filter(path =>
    path.endsWith('.ttf'),
  );
  assert.equal(fonts.length, 2);
  for (const font of fonts.map(path => basename(path))) {
    assert.ok(
      plist.includes(font) && xcode.includes(`${font} in Resources`),
      font,
    );
  }
  assert.ok(plist.includes('MaterialDesignIcons.ttf'));
  assert.ok(
    existsSync('ios/TradeMath/Images.xcassets/AppIcon.appiconset/icon.png'),
  );
});
