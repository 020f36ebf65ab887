import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { isDevToolingPath, readText, resolvePath } from '../checkout';
import { bundlePhoneApp, compileBytecode } from '../phoneBundle';
import { createTemporaryDirectory } from './temporaryDirectory';

const maxBytecodeBytes = 4_500_000;
const apiUrl = 'https://zeit.klarzeit.example';
const outputDirectory = createTemporaryDirectory();

describe.each(['android', 'ios'])('the %s bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;

  beforeAll(() => bundlePhoneApp(platform, bundlePath, apiUrl));

  test('contains the native adapters and no dev tooling', () => {
    const { sources } = JSON.parse(readText(sourceMapPath));

    expect(sources).toContain(resolvePath('mobile/src/device/native/createNativeDevice.ts'));
    expect(sources.filter(isDevToolingPath)).toEqual([]);
  });

  test("has the build's API address", () => {
    expect(readText(bundlePath).includes(apiUrl)).toBe(true);
  });

  test('compiles to less than 4.5 MB of Hermes bytecode', async () => {
    const size = await compileBytecode(bundlePath);

    console.log(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThan(maxBytecodeBytes);
  });
});
