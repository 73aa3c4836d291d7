import { findChromium } from '../e2e/support/chromium';
import { findPostgres } from '../server/src/testing/postgres';
import { findSeaweed } from '../server/src/testing/seaweed';
import { run } from './run';
import { buildWebApp } from './web-app';

const optional = [
  { project: 'postgres', needs: 'PostgreSQL', found: findPostgres() },
  { project: 'browser', needs: 'Chromium', found: findChromium() },
  { project: 's3', needs: 'SeaweedFS', found: findSeaweed() },
];
const missing = optional
  .filter(({ found }) => !found)
  .map(
    ({ project, needs }) => `The ${project} suite did not run: ${needs} was not found.`
  );

if (missing.length > 0 && process.env.REQUIRE_ALL_SUITES) {
  console.error(missing.join('\n'));
  process.exit(1);
}

const projects = [
  'domain',
  'embedded',
  ...optional.filter(({ found }) => found).map(({ project }) => project),
];
if (projects.includes('browser')) buildWebApp();
run('npm test --workspace mobile');
run(`npx vitest run ${projects.map((project) => `--project ${project}`).join(' ')}`);
for (const line of missing) console.log(line);
