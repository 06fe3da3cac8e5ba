import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { name } from '../app.json';
import { dependencies, version } from '../package.json';
import { darkColors, lightColors } from './theme/colors';

const appId = 'com.deskhand.app';
const linkSchemes = ['tel', 'sms', 'mailto', 'https', 'http'];

const inApp = file => path.join(__dirname, '..', file);
const exists = file => fs.existsSync(inApp(file));
const read = file => fs.readFileSync(inApp(file), 'utf8');
const list = folder => fs.readdirSync(inApp(folder), { recursive: true });
const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tag => tag === 'uses-permission',
  }).parse(read(file), true);

const fonts = list('src/assets/fonts').filter(file => file.endsWith('.ttf'));

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const gradle = read('android/app/build.gradle');
  const { manifest } = readXml(`${main}/AndroidManifest.xml`);

  it("has Deskhand's id, name and version", () => {
    const activity = read(`${main}/java/com/deskhand/app/MainActivity.kt`);
    expect(gradle).toContain(`applicationId "${appId}"`);
    expect(gradle).toContain(`namespace "${appId}"`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(activity).toContain(`package ${appId}`);
    expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
    expect(read(`${main}/res/values/strings.xml`)).toContain('>Deskhand<');
  });

  it("asks only for the network and for notifying, once the libraries' manifests are merged", () => {
    const requests = Object.keys(dependencies)
      .map(
        library =>
          `../node_modules/${library}/android/src/main/AndroidManifest.xml`,
      )
      .filter(exists)
      .flatMap(file => readXml(file).manifest['uses-permission'] ?? [])
      .concat(manifest['uses-permission']);
    const merged = new Set(requests.map(request => request.name));
    requests
      .filter(request => request.node === 'remove')
      .forEach(request => merged.delete(request.name));

    expect([...merged].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  // Notifee declares these in a prebuilt library, whose manifest the test above cannot read.
  it.each([
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
  ])("removes Notifee's unused permission %s", permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  it('takes deskhand:// links and may look for apps that take ours', () => {
    const filters = manifest.application.activity['intent-filter'];
    expect(filters.map(filter => filter.data?.scheme)).toContain('deskhand');
    expect(manifest.queries.intent.map(intent => intent.data.scheme)).toEqual(
      linkSchemes,
    );
  });

  it('keeps its data out of backups and device transfers', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const rules = readXml(`${main}/res/xml/data_extraction_rules.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      const { exclude } = rules['data-extraction-rules'][route];
      expect(exclude.map(rule => rule.domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
      ]);
    }
  });

  it('has every icon and picture that it refers to', () => {
    const files = list(`${main}/res`);
    const xml = list(main)
      .filter(file => file.endsWith('.xml'))
      .map(file => read(`${main}/${file}`))
      .join();
    // AppCompat supplies the abc_ pictures.
    const wanted = captures(xml, /@((?:mipmap|drawable)\/(?!abc_)\w+)/g);
    const present = files.map(
      file => `${file.match(/^[a-z]+/)}/${path.parse(file).name}`,
    );

    expect(wanted).toContain('mipmap/ic_launcher_monochrome');
    expect(present).toContain('drawable/ic_notification');
    expect(present).toEqual(expect.arrayContaining(wanted));
  });

  it("launches on the theme's canvas, light and dark", () => {
    const colors = ['values', 'values-night'].flatMap(folder =>
      captures(read(`${main}/res/${folder}/colors.xml`), /"canvas">(#\w+)/g),
    );
    expect(colors).toEqual([lightColors.canvas, darkColors.canvas]);
  });

  it('finds the fonts and the hoisted packages where Gradle looks', () => {
    const paths = [
      ...captures(gradle, /"\$workspaceRoot\/([^"%]+)/g),
      ...captures(read('android/settings.gradle'), /['"]\.\.\/\.\.\/([^'"]+)/g),
    ];
    expect(paths).toContain('app/src/assets');
    expect(paths).toContain('node_modules/@react-native/gradle-plugin');
    expect(paths.filter(file => !exists(`../${file}`))).toEqual([]);
  });

  it('does not mirror the layout in right-to-left locales', () => {
    expect(manifest.application.supportsRtl).toBe('false');
  });

  it.each(['API_URL', 'SENTRY_DSN'])(
    'rebuilds the bundle when %s changes',
    variableName => {
      expect(gradle).toContain(`environmentVariable("${variableName}")`);
    },
  );

  it('signs releases only with a key named in settings', () => {
    expect(captures(gradle, /signingConfig = (.+)/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
    expect(captures(gradle, /(?:store|key)Password (\w*)/g)).toEqual([
      'setting',
      'setting',
    ]);
  });
});

describe('the iOS project', () => {
  const project = read('ios/Deskhand.xcodeproj/project.pbxproj');
  const appDelegate = read('ios/Deskhand/AppDelegate.swift');
  const sceneDelegate = read('ios/Deskhand/SceneDelegate.swift');
  const info = plist.parse(read('ios/Deskhand/Info.plist'));
  const assets = 'ios/Deskhand/Images.xcassets';
  const readAsset = asset =>
    JSON.parse(read(`${assets}/${asset}/Contents.json`));
  const resources = captures(project, /\/\* (\S+) in Resources \*\/,/g);

  it("has Deskhand's id, name and version", () => {
    expect(captures(project, /BUNDLE_IDENTIFIER = (.+);/g)).toEqual([
      appId,
      appId,
    ]);
    expect(captures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
    expect(info.CFBundleDisplayName).toBe('Deskhand');
    expect(appDelegate).toContain(`withModuleName: "${name}"`);
  });

  // App Store Connect rejects a binary that links PhotoKit, as the file libraries do, without the last key.
  it('has usage descriptions only for the local network and Photos', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
    expect(sceneDelegate).toContain('class SceneDelegate:');
  });

  it('compiles every Swift file', () => {
    const swiftFiles = list('ios/Deskhand').filter(file =>
      file.endsWith('.swift'),
    );
    const compiledFiles = captures(project, /\/\* (\S+) in Sources \*\/,/g);
    expect(compiledFiles.sort()).toEqual(swiftFiles.sort());
  });

  it('may be woken for background checks, and for nothing else', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.transistorsoft.fetch',
    ]);
  });

  it('allows plain HTTP on the local network only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('takes deskhand:// links and may look for apps that take ours', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['deskhand']);
    expect(sceneDelegate).toContain('RCTLinkingManager.application(');
    expect(info.LSApplicationQueriesSchemes).toEqual(linkSchemes);
  });

  it('keeps its data out of backups', () => {
    expect(appDelegate).toMatch(/^ +excludeDeviceStorageFromBackups\(\)$/m);
  });

  it('bundles and registers every font', () => {
    const iconFonts = list(
      '../node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );
    expect(resources).toEqual(expect.arrayContaining(fonts));
    expect(new Set(info.UIAppFonts)).toEqual(new Set([...fonts, ...iconFonts]));
  });

  it('has a 1024-pixel icon without transparency, as the App Store requires', () => {
    const [{ filename }] = readAsset('AppIcon.appiconset').images;
    const png = fs.readFileSync(
      inApp(`${assets}/AppIcon.appiconset/${filename}`),
    );
    const opaqueRgb = 2;
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({ width: 1024, height: 1024, colorType: opaqueRgb });
  });

  it('declares what it collects, and tracks nobody', () => {
    const privacy = plist.parse(read('ios/Deskhand/PrivacyInfo.xcprivacy'));
    expect(resources).toContain('PrivacyInfo.xcprivacy');
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  });

  it("launches on the theme's canvas, light and dark", () => {
    const colors = readAsset('Canvas.colorset').colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });
    expect(colors).toEqual([lightColors.canvas, darkColors.canvas]);
  });
});
