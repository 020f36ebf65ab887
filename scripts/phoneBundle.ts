import { statSync } from 'node:fs';
import { resolvePath, runCommand } from './checkout';

const hermescPath = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes the release bundle to `bundlePath`, and its source map to `bundlePath` + ".map". */
export async function bundlePhoneApp(
  platform: 'android' | 'ios',
  bundlePath: string,
  apiUrl: string,
): Promise<void> {
  const options = [
    ['--entry-file', 'index.js'],
    ['--platform', platform],
    ['--dev', 'false'],
    // Gradle and Xcode leave minification to hermesc too.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
  ];
  await runCommand('mobile', ['npx', 'react-native', 'bundle', ...options.flat()], {
    API_URL: apiUrl,
  });
}

/** Compiles with the flags of React Native's Gradle plugin, and returns the bytecode's byte count. */
export async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  await runCommand('.', [hermescPath, ...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
