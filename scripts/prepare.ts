import { resolve } from 'node:path';
import { ROOT } from './run';

// npm runs this when it packs the project, for a tarball or from a git URL. It also runs it after
// a plain install in the checkout, where nothing needs building yet.
const { npm_command, INIT_CWD = '' } = process.env;
if (npm_command === 'pack' || !resolve(INIT_CWD).startsWith(resolve(ROOT))) {
  await import('./build');
}
