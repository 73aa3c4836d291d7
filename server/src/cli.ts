#!/usr/bin/env node
import cluster from 'node:cluster';
import { resolve } from 'node:path';
import { countOf } from '@lorrybook/domain/words';
import { backUp } from './backup/back-up';
import type { Manifest } from './backup/manifest';
import { restore } from './backup/restore';
import { sweepFiles } from './backup/sweep-files';
import { explainingFaults, serveUntilStopped } from './main';
import { superviseProcesses } from './processes';
import { readSettings, SetupError } from './settings';

const USAGE = `lorrybook                  Serve the API and the web app
lorrybook backup FOLDER    Save the database and files in a new folder
lorrybook restore FOLDER   Fill an empty installation from a backup
lorrybook sweep            Remove stored POD files that no proof names`;

function contents({ rows, files }: Manifest): string {
  const records = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${countOf(records, 'record')} and ${countOf(files, 'file')}`;
}

function nameMissingFiles({ missingFiles }: Manifest): void {
  if (missingFiles.length === 0) return;
  console.warn(
    `Left out ${countOf(missingFiles.length, 'file')} that could not be found:`
  );
  for (const path of missingFiles) console.warn(`  ${path}`);
}

await explainingFaults(async () => {
  const [command = 'serve', folder] = process.argv.slice(2);
  const settings = readSettings(process.env);
  if (command === 'serve' && settings.PROCESSES > 1 && cluster.isPrimary) {
    superviseProcesses(settings.PROCESSES);
  } else if (command === 'serve') {
    await serveUntilStopped(settings);
  } else if (command === 'backup' && folder) {
    const manifest = await backUp(settings, resolve(folder));
    console.log(`Saved ${contents(manifest)} in ${folder}.`);
    nameMissingFiles(manifest);
  } else if (command === 'restore' && folder) {
    const manifest = await restore(settings, resolve(folder));
    console.log(`Restored ${contents(manifest)}, as they were at ${manifest.takenAt}.`);
    nameMissingFiles(manifest);
  } else if (command === 'sweep') {
    console.log(`Removed ${countOf(await sweepFiles(settings), 'file')}.`);
  } else {
    throw new SetupError(USAGE);
  }
});
