// Runs a command with TEST_DATABASE_URL set to a PostgreSQL that lasts as long as it does.
import {spawnSync} from 'node:child_process';
import {startPostgresCluster} from '../server/testing/postgres-cluster.js';

const [command, ...parameters] = process.argv.slice(2);
const cluster = await startPostgresCluster();
const {status} = spawnSync(command, parameters, {
  stdio: 'inherit',
  env: {...process.env, TEST_DATABASE_URL: cluster.url},
});
cluster.stop();
process.exitCode = status ?? 1;
