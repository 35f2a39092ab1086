import {mkdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort, {portNumbers} from 'get-port';
import {BUILD_DIRECTORY} from './paths';
import {dropDatabase, getDatabaseUrl} from './postgres';
import {deleteRedisKeys} from './redis';
import {HOST} from './ServiceProcess';
import {reportError} from './SetupError';
import {Stack} from './Stack';
import {createUniqueSuffix} from './StackClient';

/** A port below the ephemeral range, so no outgoing connection takes it during a restart. */
export function findFreePort() {
  const firstPort = 20000 + Math.floor(Math.random() * 10000);
  return getPort({host: HOST, port: portNumbers(firstPort, firstPort + 100)});
}

/** A stack on its own ports, database, Redis keys and directory, all removed by `stop`. */
export class TestStack extends Stack {
  static async create(name) {
    const logDirectory = path.join(BUILD_DIRECTORY, 'logs', name);
    await rm(logDirectory, {recursive: true, force: true});
    await mkdir(logDirectory, {recursive: true});
    return new TestStack({
      directory: path.join(tmpdir(), `mascate-${name}-${createUniqueSuffix()}`),
      logDirectory,
      ports: {
        api: await findFreePort(),
        erp: await findFreePort(),
        smtp: await findFreePort(),
        seed: await findFreePort(),
      },
      onCrash: reportError,
    });
  }

  async start(environment) {
    const name = `mascate_test_${createUniqueSuffix()}`;
    const databaseUrl = getDatabaseUrl(name);
    this.addCleanup(() => rm(this.directory, {recursive: true, force: true}));
    this.addCleanup(() => dropDatabase(databaseUrl));
    this.addCleanup(() => deleteRedisKeys(environment.REDIS_URL, `${name}:`));
    await super.start({
      DATABASE_URL: databaseUrl,
      REDIS_KEY_PREFIX: `${name}:`,
      ...environment,
    });
  }
}
