import assert from 'node:assert/strict';
import {once} from 'node:events';
import {watch} from 'node:fs';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';
import {SQLITE_FILE} from '~/server/db/open';
import {scratchDatabase} from './serverDatabase';
import {openCommand, populate} from '~/support/programs/serverProcess';
import {sha256Of} from '~/support/books/serverSamples';
import {createTraffic} from './serverTraffic';

/** Ends at that many writes to a file or folder. */
async function written(path: string, writes: number): Promise<void> {
  const watcher = watch(path).unref();
  for (let seen = 0; seen < writes; seen++) {
    await once(watcher, 'change');
  }
  watcher.close();
}

interface Stall {
  /** The process that is caught. */
  name: string;
  release(): Promise<void>;
}

/** Ends with a transaction half done: its slips are held, and its batch waits for a lock. */
async function stallMidBatch(url: string): Promise<Stall> {
  const client = new Client(url);
  await client.connect();
  await client.query('begin; lock batches in share mode');
  for (;;) {
    await client.query('select pg_stat_clear_snapshot()');
    const {rows} = await client.query(`
      select application_name as name from pg_stat_activity
      where datname = current_database() and wait_event = 'relation'`);
    if (rows.length) {
      return {name: rows[0].name, release: () => client.end()};
    }
    await sleep(5);
  }
}

/** Checks that each stored file is whole, and counts those left unfinished. */
async function checkFiles(media: string): Promise<number> {
  for (const folder of await readdir(media)) {
    const names =
      folder === 'incoming' ? [] : await readdir(join(media, folder));
    for (const name of names) {
      assert.equal(sha256Of(await readFile(join(media, folder, name))), name);
    }
  }
  return (await readdir(join(media, 'incoming'))).length;
}

/**
 * Kills a real server process under load, in turn while it writes an upload,
 * while it commits, and after a pause. Throws unless all that it acknowledged is
 * there afterwards. With `clusterUrl`, two processes share a PostgreSQL database.
 */
export async function killServers({
  kills = 60,
  clusterUrl,
}: {kills?: number; clusterUrl?: string} = {}) {
  const database = clusterUrl ? await scratchDatabase(clusterUrl) : undefined;
  const command = await openCommand(database?.url);
  const media = join(command.dataDir, 'media');
  let traffic: ReturnType<typeof createTraffic> | undefined;

  async function moment(kill: number): Promise<Stall | void> {
    if (kill % 3 === 0) {
      return written(join(media, 'incoming'), 2);
    }
    if (kill % 3 === 2) {
      return sleep((kill * 37) % 200);
    }
    return database
      ? stallMidBatch(database.url)
      : written(join(command.dataDir, `${SQLITE_FILE}-wal`), 2 + (kill % 20));
  }

  try {
    const servers = await Promise.all(
      Array.from({length: database ? 2 : 1}, command.serve),
    );
    const {clients, staffToken} = await populate(
      command,
      servers[0].address,
      2,
    );
    let turn = 0;
    traffic = createTraffic(
      () => servers[turn++ % servers.length].address,
      staffToken,
    );
    const sending = Promise.all([...clients, ...clients].map(traffic.send));
    sending.catch(() => {});
    for (let kill = 0; kill < kills; kill++) {
      const stall = await Promise.race([
        sleep(150).then(() => moment(kill)),
        sending.then(() => {}),
      ]);
      const caught = servers.findIndex(({name}) => name === stall?.name);
      const victim = caught < 0 ? kill % servers.length : caught;
      await servers[victim].stop();
      await stall?.release();
      servers[victim] = await command.serve();
    }
    traffic.finish();
    await sending;
    return {
      kills,
      batches: await traffic.verify(),
      uploadsCut: await checkFiles(media),
    };
  } finally {
    traffic?.abandon();
    await command.close();
    await database?.drop();
  }
}
