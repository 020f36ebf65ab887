import { statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createTemporaryDirectory,
  isDevToolingPath,
  readText,
  resolvePath,
  runCommand,
} from './checkout';

const maxBytecodeBytes = 4_500_000;
const apiUrl = 'https://zeit.klarzeit.example';
const outputDirectory = createTemporaryDirectory();
const hermescPath = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

describe.each(['android', 'ios'])('the %s bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;

  beforeAll(async () => {
    const options = [
      ['--entry-file', 'index.js'],
      ['--platform', platform],
      ['--dev', 'false'],
      // Gradle and Xcode leave minification to hermesc too.
      ['--minify', 'false'],
      ['--bundle-output', bundlePath],
      ['--sourcemap-output', sourceMapPath],
    ];
    await runCommand('mobile', ['npx', 'react-native', 'bundle', ...options.flat()], {
      API_URL: apiUrl,
    });
  });

  test('contains the native adapters and no dev tooling', () => {
    const { sources } = JSON.parse(readText(sourceMapPath));

    expect(sources).toContain(resolvePath('mobile/src/device/native/createNativeDevice.ts'));
    expect(sources.filter(isDevToolingPath)).toEqual([]);
  });

  test("has the build's API address", () => {
    expect(readText(bundlePath).includes(apiUrl)).toBe(true);
  });

  test('compiles to less than 4.5 MB of Hermes bytecode', async () => {
    const bytecodePath = `${bundlePath}.hbc`;

    // These are the flags of a release build in React Native's Gradle plugin.
    await runCommand('.', [
      hermescPath,
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ]);

    const { size } = statSync(bytecodePath);
    console.log(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThan(maxBytecodeBytes);
  });
});
