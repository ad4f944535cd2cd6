import {sampleBooks} from '~/support/books/sampleBooks';
import {toSentSlip} from '@/domain/api/batchRules';
import {unsentCount} from '@/domain/books';
import {startTestServer} from '~/support/standIns/testServer';
import {linkedApp} from './support';

test('a busy year is split, sent to the real server, read back whole and accepted', async () => {
  const server = await startTestServer();
  try {
    const seed = sampleBooks(1);
    const slips = Object.values(seed.months).flat();
    slips.forEach(slip =>
      Object.assign(slip, {status: 'saved', batchId: undefined}),
    );
    const app = await linkedApp(seed, server);
    await app.send();

    const {items} = await app.staff.inbox();
    expect(items.length).toBeGreaterThan(1);
    const received = [];
    for (const {id} of items) {
      received.push(...(await app.staff.batch(id)).slips);
      await app.staff.acceptBatch(id);
    }
    const businessId = seed.documents.business.id;
    expect(received).toEqual(slips.map(slip => toSentSlip(businessId, slip)));
    await app.sync();
    expect(unsentCount(app.books())).toBe(0);
    expect(new Set(app.slips().map(slip => slip.status))).toEqual(
      new Set(['accepted']),
    );
  } finally {
    await server.close();
  }
});
