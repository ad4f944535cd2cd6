import {sampleFile} from '~/support/books/serverSamples';
import {documentsSchema} from '@/domain/documents';
import {draftOf} from '@/domain/slips/draft';
import {createFakeFirm} from '@/services/firmApi/fake/createFakeFirm';
import {linkToFirm} from '@/store/firmLink';
import {syncWithFirm} from '@/store/firmSync';
import {replaceBooks} from '@/store/opening';
import {keepReceipt} from '@/store/receipts';
import {sendPeriod} from '@/store/sending/queue';
import {register} from '@/store/session';
import {saveSlip} from '@/store/slips';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {newEmail, PASSWORD, withActors} from '~/support/standIns/testServer';

export const ADDRESS = 'https://books.example.jp';
export const YEAR = {from: '2026-04-01', to: '2027-03-31'};

export const payment = (description, date = TODAY, more = {}) =>
  slip('payment', date, [line(728, 111, 1000, description)], more);

/** An app that is registered with a firm and linked to it; the firm is the fake unless given. */
export async function linkedApp(
  seed = seedWith(),
  server = withActors(createFakeFirm()),
) {
  const firm = await server.createFirm();
  const {inviteCode} = firm;
  const login = {email: newEmail(), password: PASSWORD};
  const address = server.address ?? ADDRESS;
  /** The names of the calls that the app has made. */
  const calls = [];
  let clock = new Date(`${TODAY}T12:00:00`).getTime();
  let app = await startApp({
    seed,
    now: () => new Date((clock += 1000)),
    createFirmApi: options =>
      new Proxy(server.api(options), {
        get:
          (api, name) =>
          (...args) => {
            calls.push(name);
            return api[name](...args);
          },
      }),
  });
  await app.dispatch(register(address, {...login, inviteCode}));
  await app.dispatch(linkToFirm(inviteCode));

  const dispatch = action => app.dispatch(action);
  const sync = () => dispatch(syncWithFirm());
  const slips = () => Object.values(app.books().months).flat();
  const find = description =>
    slips().find(each => each.lines[0].description === description);
  return {
    server,
    firm,
    login,
    calls,
    staff: firm.staff.api,
    fake: app.device.fake,
    keyValues: app.keyValues,
    dispatch,
    sync,
    slips,
    find,
    state: () => app.getState(),
    books: () => app.books(),
    batches: () => app.books().history.batches,
    async restart() {
      // redux-persist writes the session on a timer.
      while (!app.keyValues.values.get('settings')?.includes(login.email)) {
        await new Promise(done => setTimeout(done, 5));
      }
      app = await app.restart();
    },
    async send(period = YEAR) {
      await dispatch(sendPeriod(period));
      await sync();
      return app.books().history.batches.at(-1);
    },
    add: (description, changes = {}) =>
      dispatch(
        saveSlip({...typedIn(app.books(), payment(description)), ...changes}),
      ),
    edit(description, to, changes = {}) {
      const draft = draftOf(app.books(), find(description));
      const lines = [{...draft.lines[0], description: to}];
      return dispatch(saveSlip({...draft, lines, ...changes}));
    },
    async photograph() {
      const {body, receipt} = sampleFile(app.books().business.id);
      receipt.localPath = `receipts/${receipt.id}.jpg`;
      app.device.fake.disk.set(receipt.localPath, body);
      await dispatch(keepReceipt(receipt));
      return {...receipt, body};
    },
    /** Gives the function that restores the books and files as they are now. */
    backUp() {
      const books = app.books();
      const {disk} = app.device.fake;
      const files = new Map(disk);
      return async () => {
        await dispatch(
          replaceBooks(async next => {
            await next.addMonths(books.months);
            return documentsSchema.parse(books);
          }),
        );
        disk.clear();
        files.forEach((bytes, path) => disk.set(path, bytes));
      };
    },
  };
}

export const refusal = code => expect.objectContaining({code});
