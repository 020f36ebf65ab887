import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { rootDirectory } from '../dev/stack/settings';

export function resolvePath(...segments: string[]): string {
  return path.resolve(rootDirectory, ...segments);
}

export function readText(...segments: string[]): string {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Runs a command in `directory` of the checkout, and resolves to its standard output. */
export async function runCommand(
  directory: string,
  [command, ...args]: [string, ...string[]],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: resolvePath(directory),
    // Vitest sets NODE_ENV to "test", which would give development builds.
    env: { ...process.env, NODE_ENV: 'production', ...environment },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function isDevToolingPath(absolutePath: string): boolean {
  return ['bench', 'dev', 'e2e', 'mobile/src/testing'].some(directory =>
    absolutePath.startsWith(resolvePath(directory) + path.sep),
  );
}
