import { existsSync, readdirSync } from 'node:fs';
import { languages } from '@klarzeit/common';
import { expect, test } from 'vitest';
import { findCaptures, readText, resolvePath } from '../checkout';

const project = readText('mobile/ios/Klarzeit.xcodeproj/project.pbxproj');
const infoPlist = readText('mobile/ios/Klarzeit/Info.plist');

function listFiles(directory, extension) {
  return readdirSync(resolvePath(directory)).filter(fileName => fileName.endsWith(extension));
}

test('every object that the Xcode project refers to is defined', () => {
  const definedIds = findCaptures(project, /^\t\t([0-9A-F]{24}) /gm);

  expect(new Set(findCaptures(project, /\b([0-9A-F]{24})\b/g))).toEqual(new Set(definedIds));
});

test("every path in the Xcode project's app group and in the Podfile exists", () => {
  const paths = [
    ...findCaptures(project, /path = ((?:Klarzeit|\.\.)\/[^;]+);/g),
    ...findCaptures(readText('mobile/ios/Podfile'), /:path => '([^']+)'/g),
  ];

  expect(paths).toContain('../../node_modules/react-native-maps');
  expect(paths.filter(filePath => !existsSync(resolvePath('mobile/ios', filePath)))).toEqual([]);
});

test.each(listFiles('mobile/ios/Klarzeit', '.swift'))('%s is compiled', fileName => {
  expect(project).toContain(`/* ${fileName} in Sources */,`);
});

test.each(listFiles('mobile/assets/fonts', '.ttf'))('%s is copied and registered', fileName => {
  expect(project).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each(languages)('every purpose string has a text in "%s"', language => {
  const stringsPath = `Klarzeit/${language}.lproj/InfoPlist.strings`;

  expect(project).toContain(stringsPath);
  expect(findCaptures(readText('mobile/ios', stringsPath), /^"(\w+)" = ".+";$/gm)).toEqual(
    findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
  );
});

test('Info.plist names a scene delegate that is compiled, as the iOS 27 SDK requires', () => {
  const [className] = findCaptures(infoPlist, /<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g);

  expect(project).toContain(`/* ${className}.swift in Sources */,`);
  expect(readText(`mobile/ios/Klarzeit/${className}.swift`)).toMatch(
    new RegExp(`class ${className}: .*UIWindowSceneDelegate`),
  );
});

test('the app has no background mode', () => {
  expect(infoPlist).not.toContain('UIBackgroundModes');
});

test('both configurations have the version of app.json', () => {
  const { version } = JSON.parse(readText('mobile/app.json'));

  expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});
