import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { readText, resolvePath, runCommand } from '../checkout';
import { createTemporaryDirectory } from './temporaryDirectory';

const outputDirectory = createTemporaryDirectory();

const nativePackageNames = Object.keys(
  JSON.parse(readText('mobile/package.json')).dependencies,
).filter(name => existsSync(resolvePath('node_modules', name, 'android/build.gradle')));

let config;

beforeAll(async () => {
  config = JSON.parse(await runCommand('mobile', ['npx', 'react-native', 'config']));
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('autolinking finds the project and every package with native code', () => {
    const linkedNames = Object.values(config.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);

    expect(config.project[platform].sourceDir).toBe(resolvePath('mobile', platform));
    expect(linkedNames).toContain('@op-engineering/op-sqlite');
    expect(linkedNames.sort()).toEqual(nativePackageNames.sort());
  });

  test("codegen generates the packages' native interfaces", async () => {
    const outputPath = path.join(outputDirectory, platform);

    await runCommand('mobile', [
      'npx',
      'react-native',
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputPath,
    ]);

    const generatedPaths = readdirSync(outputPath, { recursive: true }).join('\n');
    expect(generatedPaths).toContain('RNCGeolocationSpec');
    expect(generatedPaths).toContain('rnscreens');
  });
});
