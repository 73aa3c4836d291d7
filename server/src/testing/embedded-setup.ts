import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { withDatabase } from '../db/database';
import { readSettings } from '../settings';

declare module 'vitest' {
  interface ProvidedContext {
    blankDataFolder?: string;
  }
}

/** Making an embedded database takes seconds, so a run makes one and each test file copies it. */
export default async function setUp(project: TestProject): Promise<() => void> {
  const folder = mkdtempSync(join(tmpdir(), 'lorrybook-blank-'));
  await withDatabase(readSettings({ DATA_DIR: folder }), async () => {});
  project.provide('blankDataFolder', folder);
  return () => rmSync(folder, { recursive: true });
}
