import {DEVICE_MARK} from '@/services/device/deviceMark';
import {followFirm} from '@/store/firmSync';
import {signOut} from '@/store/session';
import {seedWith} from '~/support/books/seeds';
import {heldByFirm, linkedApp, paid} from './support';

async function startUp(app) {
  app.dispatch(followFirm())();
  await app.sync();
}

test.each([
  ['waits after the system’s own restore', true, true, []],
  ['goes after a mere restart', true, false, ['1 a 1']],
  ['goes after an upgrade from 0.1.0', false, false, ['1 a 1']],
])(
  'the queue of a tablet that was signed out %s',
  async (_name, marked, restored, held) => {
    const app = await linkedApp(seedWith([paid('a', 1)]));
    if (marked) {
      await startUp(app);
    }
    await app.dispatch(signOut());
    await app.send();
    while (!app.keyValues.values.get('settings')?.match(/profile\\*":null/)) {
      await new Promise(done => setTimeout(done, 5));
    }
    if (restored) {
      app.fake.disk.delete(DEVICE_MARK);
    }
    await app.restart();
    await startUp(app);
    expect(!!app.books().history.restored).toBe(restored);
    await app.signIn();
    await app.sync();
    expect(await heldByFirm(app)).toEqual(held);
    expect(app.fake.disk.has(DEVICE_MARK)).toBe(true);
    expect(app.state().session.deviceMarked).toBe(true);
  },
);
