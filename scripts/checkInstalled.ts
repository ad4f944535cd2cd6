import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {chromium, expect} from '@playwright/test';
import {launchOptions} from '~/support/programs/chromium';
import {apiAt} from '~/support/programs/serverProcess';

// Uses an installed command as its users would: checkInstalled.ts COMMAND FOLDER
const [command, cwd] = process.argv.slice(2);
const options = {cwd, env: {PATH: process.env.PATH}};

const run = (...args: string[]): string =>
  execFileSync(command, args, {...options, encoding: 'utf8'});

function find(pattern: RegExp, text: string): string {
  assert.match(text, pattern);
  return pattern.exec(text)?.[1] as string;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Calls `check` with what was printed up to `ready`, then expects a clean stop. */
async function whileRunning(
  args: string[],
  ready: string,
  check: (printed: string) => Promise<void>,
): Promise<void> {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 120_000,
  });
  const ended = once(child, 'exit');
  let printed = '';
  try {
    for await (const text of child.stdout.iterator({destroyOnReturn: false})) {
      if ((printed += text).includes(ready)) {
        break;
      }
    }
    await check(printed);
  } finally {
    child.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

async function checkServer(): Promise<void> {
  const email = 'staff@example.com';
  const inviteCode = find(/code: +(\S+)/, run('admin', 'create-firm', '青葉'));
  const password = find(
    /Password: +(\S+)/,
    run('admin', 'create-staff', email),
  );
  const serve = ['serve', '--port=0', '--log-level=warn'];
  await whileRunning(serve, 'Data in', async printed => {
    const address = find(/(http:\S+)/, printed);
    const {accessToken} = await apiAt(address).login({email, password});
    assert.equal(
      (await apiAt(address, accessToken).firm()).inviteCode,
      inviteCode,
    );
  });
}

async function checkPreview(): Promise<void> {
  const port = await freePort();
  await whileRunning(
    ['preview', '--port', `${port}`],
    'Staff login',
    async printed => {
      await apiAt(find(/server: +(\S+)/, printed)).login({
        email: find(/login: +(\S+)/, printed),
        password: find(/login: +\S+ \/ (\S+)/, printed),
      });
      const browser = await chromium.launch(launchOptions());
      try {
        const page = await browser.newPage({locale: 'en-US'});
        await page.goto(`http://127.0.0.1:${port}`);
        await expect(page.getByLabel('Business name')).toBeEditable({
          timeout: 30_000,
        });
      } finally {
        await browser.close();
      }
    },
  );
}

for (const name of ['serve', 'admin', 'preview']) {
  assert.match(
    run(name, '--help'),
    RegExp(`Usage: bookkeeping-voucher ${name}`),
  );
}
void checkServer().then(checkPreview);
