import {newId} from '@/domain/id';
import {differences} from '@/domain/review/differences';
import {
  sampleBatch,
  sampleLine,
  sampleSlip,
  sampleSlips,
} from '~/support/books/serverSamples';
import {backendOn, BACKENDS, outcome} from '../server/support/backends';

const idsOf = items => items.map(({id}) => id);
const withAmount = (slip, amount) => ({
  ...slip,
  lines: [{...slip.lines[0], amount}],
});

describe.each(BACKENDS)('reviewing on %s', name => {
  const server = backendOn(name);

  async function linked() {
    const firm = await server.createFirm();
    const client = await server.createClient(firm);
    const send = async (slips, more) =>
      (
        await client.api.submitBatch({
          ...sampleBatch(client.business, slips),
          deleted: undefined,
          ...more,
        })
      ).id;
    return {client, send, staff: firm.staff.api};
  }

  test('notes on single slips reach the client, and only on slips of that batch', async () => {
    const {client, send, staff} = await linked();
    const slips = sampleSlips(3);
    const id = await send(slips);
    const note = (text, slipId = slips[1].id) => ({slipId, note: text});
    const tried = notes => outcome(staff.returnBatch(id, '確認', notes));
    expect(await tried([note('x', newId())])).toBe('400 api.malformed');
    expect(await tried([note('x'), note('y')])).toBe('400 api.malformed');
    expect(await tried([note(' ')])).toBe('422 api.noteMissing');
    expect(await tried([note('あ'.repeat(1001))])).toBe('422 api.noteTooLong');
    expect(await tried([note(' 金額\r\n違い ')])).toBe('ok');
    const kept = {status: 'returned', slipNotes: [note('金額\n違い')]};
    expect((await client.api.batches()).items).toMatchObject([kept]);
    expect(await staff.batch(id)).toMatchObject(kept);
  });

  test.each(['says what was deleted', 'is from 0.1.0'])(
    'a resent batch that %s is compared with the last return, and keeps every earlier note',
    async sender => {
      const {send, staff} = await linked();
      const [same, corrected, dropped] = sampleSlips(3);
      const added = sampleSlip({number: 4});
      const deleting = (...slips) =>
        sender === 'is from 0.1.0'
          ? {}
          : {deleted: slips.map(({id}) => ({id, revisions: []}))};
      const first = await send([same, corrected, dropped], deleting());
      expect(await staff.resend(first)).toMatchObject({returns: [], added: []});
      await staff.returnBatch(first, 'one', [
        {slipId: corrected.id, note: '?'},
      ]);

      const savedAgain = {...same, updatedAt: '2026-06-01T00:00:00.000Z'};
      const second = await send(
        [savedAgain, withAmount(corrected, 3000), added],
        deleting(dropped),
      );
      const resend = await staff.resend(second);
      expect(resend).toMatchObject({
        returns: [{note: 'one', slipNotes: [{note: '?'}]}],
        changed: [{id: corrected.id, lines: [{amount: 3300}]}],
        added: [added.id],
        deleted: [{id: dropped.id}],
      });

      await staff.returnBatch(second, 'two');
      const third = await send(
        [savedAgain, withAmount(corrected, 2000), added],
        deleting(),
      );
      expect(await staff.resend(third)).toMatchObject({
        returns: [{note: 'two'}, {note: 'one'}],
        changed: [{lines: [{amount: 3000}]}],
        added: [],
        deleted: [],
      });
    },
  );

  test('a returned slip that has not come again, or came in another batch, is not called deleted', async () => {
    const {send, staff} = await linked();
    const [kept, moved] = sampleSlips(2);
    await staff.returnBatch(await send([kept, moved]), 'date');
    const unaware = await send([sampleSlip({number: 3})], {deleted: []});
    expect(await staff.resend(unaware)).toMatchObject({
      returns: [],
      deleted: [],
    });
    const may = await send([kept], {deleted: []});
    const june = await send([{...moved, date: '2026-06-01'}], {
      periodFrom: '2026-06-01',
      periodTo: '2026-06-30',
    });
    expect(await staff.resend(may)).toMatchObject({changed: [], deleted: []});
    expect(idsOf((await staff.resend(june)).changed)).toEqual([moved.id]);
  });

  test('decided batches come newest first, page by page, under the business’s present name', async () => {
    const {send, staff} = await linked();
    const ids = [];
    for (const number of [1, 2, 3]) {
      ids.push(await send([sampleSlip({number})]));
      await staff.acceptBatch(ids.at(-1));
    }
    await send([sampleSlip({number: 4})], {businessName: '喫茶あおば'});
    const query = {status: 'accepted', limit: 2};
    const page = await staff.inbox(query);
    const last = await staff.inbox({...query, cursor: page.next});
    expect(idsOf([...page.items, ...last.items])).toEqual(ids.reverse());
    const all = [...(await staff.inbox()).items, await staff.batch(ids[0])];
    expect(new Set(all.map(batch => batch.businessName))).toEqual(
      new Set(['喫茶あおば']),
    );
  });
});

test('differences name each part that changed, and pair lines by id', () => {
  const [first, second] = [sampleLine(), sampleLine({lineNo: 2})];
  const before = {...sampleSlip({lines: [first, second]}), receipts: []};
  const now = {
    ...before,
    date: '2026-05-13',
    lines: [
      {...second, lineNo: 1, amount: 5, noInvoice: true},
      sampleLine({lineNo: 2}),
    ],
  };
  expect(differences(before, now).map(({part}) => part)).toEqual([
    'date',
    'amount',
    'tax',
    'lineAdded',
    'lineRemoved',
  ]);
});
