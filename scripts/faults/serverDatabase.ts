import {randomUUID} from 'node:crypto';
import {Client} from 'pg';

async function run(url: string, statement: string): Promise<void> {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own in the cluster that `clusterUrl` names. */
export async function scratchDatabase(clusterUrl: string) {
  const name = `voucher_${randomUUID().replaceAll('-', '')}`;
  await run(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => run(clusterUrl, `drop database ${name} with (force)`),
  };
}
