import fc from 'fast-check';
import {draftOf} from '@/domain/slips/draft';
import {undoDeletions} from '@/store/deletions';
import {deleteSlip, saveSlip} from '@/store/slips';
import {seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {form, slipsOn} from './support';

/** The edges of the two fiscal years that an April start leaves open. */
const YEAR_OF = {
  '2025-04-01': 'previous',
  '2025-12-31': 'previous',
  '2026-03-31': 'previous',
  '2026-04-01': 'current',
  '2027-01-01': 'current',
  '2027-03-31': 'current',
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'save',
      'save',
      'move',
      'move',
      'delete',
      'undo',
      'restart',
    ),
    type: fc.constantFrom('sales', 'purchase'),
    date: fc.constantFrom(...Object.keys(YEAR_OF)),
    pick: fc.nat(),
  }),
  {minLength: 10, maxLength: 30},
);

/** A pad of numbered paper slips for each type and year: a sheet once torn off is gone. */
function paperPads() {
  const torn = [];
  return (type, date) => {
    torn.push(type + YEAR_OF[date]);
    return torn.filter(pad => pad === torn.at(-1)).length;
  };
}

const listed = slips =>
  slips
    .map(({id, type, date, number}) => [id, type, date, number].join())
    .sort();

test('through saves, moves, deletions and restarts, numbers run as on pads of paper', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async script => {
      let app = await startApp({seed: seedWith()});
      const tearOff = paperPads();
      const [onPaper, bin] = [[], []];
      for (const {action, type, date, pick} of script) {
        const at = pick % onPaper.length;
        const sheet = onPaper[at];
        if (action === 'save') {
          const draft = form(app.books(), type, [{amount: '1'}], date);
          await app.dispatch(saveSlip(draft));
          onPaper.push({id: draft.id, type, date, number: tearOff(type, date)});
        } else if (action === 'move' && sheet) {
          const saved = slipsOn(app).find(({id}) => id === sheet.id);
          await app.dispatch(saveSlip({...draftOf(app.books(), saved), date}));
          if (YEAR_OF[date] !== YEAR_OF[sheet.date]) {
            sheet.number = tearOff(sheet.type, date);
          }
          sheet.date = date;
        } else if (action === 'delete' && sheet) {
          bin.push([await app.dispatch(deleteSlip(sheet)), sheet]);
          onPaper.splice(at, 1);
        } else if (action === 'undo' && bin.length) {
          const [deleted, binned] = bin.pop();
          await app.dispatch(undoDeletions([deleted]));
          onPaper.push(binned);
        } else if (action === 'restart') {
          app = await app.restart();
        }
        expect(listed(slipsOn(app))).toEqual(listed(onPaper));
      }
    }),
    {seed: 1, numRuns: 40},
  );
});
