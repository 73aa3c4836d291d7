// A worker thread cannot load TypeScript by itself. The packaged server has a bundle of this name.
import { register } from 'tsx/esm/api';

register();

export default (await import('./transfer/reading/read-file.ts')).default;
