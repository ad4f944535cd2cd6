import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import environments from '~/http/http-client.env.json';
import {backendOn} from './support/backends';

const server = backendOn('SQLite');

test('every request in http/ succeeds, in order', async () => {
  const {inviteCode, staff} = await server.createFirm();
  const values = {
    ...environments.local,
    server: server.address,
    inviteCode,
    staffEmail: staff.email,
    staffPassword: staff.password,
    '$random.uuid': randomUUID(),
  };
  const samples = readdirSync('http')
    .filter(name => name.endsWith('.http'))
    .flatMap(name => readFileSync(`http/${name}`, 'utf8').split(/^###.*\n/m))
    .filter(Boolean);
  expect(samples.length).toBeGreaterThan(10);

  for (const sample of samples) {
    const text = sample.replace(/\{\{(.+?)\}\}/g, (_, name) => values[name]);
    const [head, body, script] = text.trim().split('\n\n');
    const [line, ...headers] = head.split('\n');
    const [method, url] = line.split(' ');
    const reply = await fetch(url, {
      method,
      headers: headers.map(header => header.split(': ')),
      body: body?.startsWith('< ')
        ? readFileSync(`http/${body.slice(2)}`)
        : body,
    });
    const answer = await reply.text();
    expect(reply.ok || `${line}: ${answer}`).toBe(true);
    if (script) {
      values[/"(\w+)"/.exec(script)[1]] = JSON.parse(answer).accessToken;
    }
  }
});
