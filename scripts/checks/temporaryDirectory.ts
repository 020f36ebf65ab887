import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Creates a directory outside the checkout, and removes it after the file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'klarzeit-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
