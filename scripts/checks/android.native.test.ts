import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findCaptures, readText, resolvePath } from '../checkout';

const mainDirectory = 'mobile/android/app/src/main';

test.each([
  ['mobile/android', 'settings.gradle', 2],
  ['mobile/android', 'build.gradle', 1],
  ['mobile/android/app', 'build.gradle', 8],
])('every relative path in %s/%s exists', (directory, fileName, expectedCount) => {
  const paths = findCaptures(readText(directory, fileName), /"((?:\$rootDir\/)?\.\.\/[^"]+)"/g).map(
    gradlePath =>
      gradlePath.replace('$rootDir', resolvePath('mobile/android')).replace('%OS-BIN%', 'osx-bin'),
  );

  expect(paths).toHaveLength(expectedCount);
  expect(paths.filter(gradlePath => !existsSync(resolvePath(directory, gradlePath)))).toEqual([]);
});

test.each(['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand'])(
  '%s points to the hoisted packages',
  property => {
    expect(readText('mobile/android/app/build.gradle')).toMatch(
      new RegExp(`^ +${property} = .*node_modules`, 'm'),
    );
  },
);

test('the font families list exactly the bundled fonts', () => {
  const familyDirectory = resolvePath(mainDirectory, 'res/font');
  const resourceNames = readdirSync(familyDirectory).flatMap(fileName =>
    findCaptures(readText(familyDirectory, fileName), /@font\/(\w+)/g),
  );

  const expectedNames = readdirSync(resolvePath('mobile/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => fileName.replace('.ttf', '').replace('-', '_').toLowerCase());
  expect(resourceNames.sort()).toEqual(expectedNames.sort());
});

test('the manifest requests only the permissions that the app uses', () => {
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');

  expect(findCaptures(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'CAMERA',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('every resource file that the manifest or another resource names exists', () => {
  const resourcePaths = readdirSync(resolvePath(mainDirectory, 'res'), { recursive: true }).filter(
    resourcePath => resourcePath.endsWith('.xml'),
  );
  const references = ['../AndroidManifest.xml', ...resourcePaths].flatMap(resourcePath =>
    findCaptures(
      readText(mainDirectory, 'res', resourcePath),
      /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g,
    ),
  );

  // "mipmap-anydpi/ic_launcher.xml" is the resource "mipmap/ic_launcher".
  const resources = resourcePaths.map(resourcePath => resourcePath.replace(/-[^/]+|\.xml/g, ''));
  expect(references).toContain('mipmap/ic_launcher');
  expect(resources).toEqual(expect.arrayContaining(references));
});
