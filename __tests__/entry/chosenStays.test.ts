import fc from 'fast-check';
import {BAND} from '@/domain/entry/cells';
import {newId} from '@/domain/id';
import {filledLines, isEmptyLine} from '@/domain/slips/draft';
import {hasNoInvoice, taxCategoryOf} from '@/domain/slips/lineTax';
import {
  ACCOUNT_FIELD,
  SLIP_TYPES,
  SUB_FIELD,
  freeSides,
} from '@/domain/slips/slip';
import {TAX_CATEGORIES} from '@/domain/tax';
import * as actions from '@/screens/slips/entry/form/lineActions';
import {stepDate} from '@/screens/slips/entry/form/slipActions';
import {saveSlip} from '@/store/slips';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {openForm, reopen, restarted} from './support';

const subs = [151, 151, 311, 511, 728].map((code, at) => ({
  id: newId(),
  accountId: account(code),
  name: `補助${at}`,
  hidden: false,
}));
const past = (type, debit, credit, words, more = {}) =>
  slip(type, '2026-12-01', [line(debit, credit, 1100, words, more)]);
const seed = () =>
  seedWith(
    [
      past('payment', 717, 111, '前 お茶', {taxCategory: 'reduced8'}),
      past('payment', 728, 111, '前 紙', {
        debitSubId: subs[4].id,
        noInvoice: true,
      }),
      past('receipt', 111, 151, '前 回収', {
        creditSubId: subs[0].id,
        taxCategory: 'outOfScope',
      }),
      past('sales', 151, 511, '前 青木', {debitSubId: subs[0].id}),
      past('sales', 151, 511, '前 井上', {
        debitSubId: subs[1].id,
        creditSubId: subs[3].id,
      }),
      past('sales', 111, 511, '前 店頭', {taxCategory: 'reduced8'}),
      past('purchase', 612, 311, '前 豆', {
        creditSubId: subs[2].id,
        taxCategory: 'reduced8',
      }),
      past('transfer', 731, 121, '前 電気'),
      past('transfer', 737, 312, '前 家賃', {taxCategory: 'exempt'}),
    ],
    {},
    {subAccounts: subs},
  );

/** The form beside a record, kept apart from the form's own, of what its user has chosen. */
class Session {
  chosen = new Map();
  cleared = [];
  guesses = 0;

  constructor(
    readonly app,
    public form,
  ) {}

  lines = () => this.form.state.draft.lines;

  record(at, cells) {
    const {id} = this.lines()[at];
    this.chosen.set(id, {...this.chosen.get(id), ...cells});
  }

  /** Takes the nth item of a kind from a cell's list, after typing `search`. */
  pick(at, field, kind, nth, search = '') {
    const {form} = this;
    form.moveTo({line: at, field});
    if (search) {
      form.type(search);
    }
    const {cell, pickItems} = form.state;
    const items = [...pickItems.chips, ...pickItems.list].filter(
      item => item.kind === kind,
    );
    const item = items[nth % items.length];
    if (!item || cell.line === BAND) {
      return;
    }
    if (kind === 'account') {
      const before = this.lines()[at][ACCOUNT_FIELD[item.side]];
      this.record(at, {[ACCOUNT_FIELD[item.side]]: item.account.id});
      if (before !== item.account.id) {
        this.record(at, {[SUB_FIELD[item.side]]: undefined});
      }
    } else if (kind === 'sub' && item.sub) {
      this.record(at, {
        [ACCOUNT_FIELD[item.side]]: item.sub.accountId,
        [SUB_FIELD[item.side]]: item.sub.id,
      });
    } else if (kind === 'sub') {
      const hasAccount = this.lines()[at][ACCOUNT_FIELD[item.side]];
      this.record(at, {[SUB_FIELD[item.side]]: hasAccount ? null : undefined});
    } else {
      this.guesses++;
    }
    form.choose(item);
  }

  check() {
    for (const each of this.lines()) {
      for (const [field, value] of Object.entries(
        this.chosen.get(each.id) ?? {},
      )) {
        if (value !== undefined) {
          const held = field === 'noInvoice' ? !!each[field] : each[field];
          expect([field, held]).toEqual([field, value]);
        }
      }
    }
  }
}

const row = fc.nat(2);
const nth = fc.nat(30);
const sideField = (session, fields, n) => {
  const sides = freeSides(session.form.state.draft.type);
  return fields[sides[n % sides.length]];
};

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(row, nth).map(
      ([at, n]) =>
        s =>
          s.pick(at, 'description', 'suggestion', n, '前'),
    ),
  },
  fc.tuple(row, nth).map(
    ([at, n]) =>
      s =>
        s.pick(at, sideField(s, ACCOUNT_FIELD, n), 'account', n),
  ),
  fc.tuple(row, nth).map(
    ([at, n]) =>
      s =>
        s.pick(at, sideField(s, SUB_FIELD, n), 'sub', n),
  ),
  fc
    .tuple(row, fc.constantFrom(...TAX_CATEGORIES))
    .map(([at, taxCategory]) => s => {
      actions.chooseTax(s.form, at, taxCategory);
      s.record(at, {taxCategory});
    }),
  fc.tuple(row, fc.boolean()).map(([at, noInvoice]) => s => {
    actions.markNoInvoice(s.form, at, noInvoice);
    s.record(at, {noInvoice});
  }),
  {
    weight: 2,
    arbitrary: row.map(at => s => {
      s.form.moveTo({line: at, field: 'amount'});
      s.form.type('900');
      s.form.goOn();
      s.record(at, {amount: '900'});
    }),
  },
  fc
    .tuple(row, fc.constantFrom('香典', '新聞', '前 お茶'))
    .map(([at, text]) => s => {
      s.form.moveTo({line: at, field: 'description'});
      s.form.type(text);
      s.form.goOn();
    }),
  fc.tuple(row, row).map(
    ([from, to]) =>
      s =>
        actions.moveLine(s.form, from, to),
  ),
  row.map(at => s => {
    const {draft} = s.form.state;
    if (!isEmptyLine(draft.lines[at], draft.preset)) {
      s.cleared.push(actions.clearLine(s.form, at));
    }
  }),
  fc.constant(
    s => s.cleared.length && actions.restoreLines(s.form, s.cleared.splice(0)),
  ),
  fc.constant(s => stepDate(s.form, -1)),
  fc.constant(s => {
    s.form = restarted(s.app, s.form);
  }),
  fc.constant(async s => {
    const draft = await s.form.submit();
    if (draft) {
      const shown = filledLines(draft);
      const saved = await s.app.dispatch(saveSlip(draft));
      expect(saved.lines.map(each => each.taxCategory)).toEqual(
        shown.map(each => taxCategoryOf(s.app.books(), each)),
      );
      s.form = reopen(s.app, saved);
      // The mark is saved only where it means something.
      shown.forEach((each, at) => {
        if (each.noInvoice && !hasNoInvoice(s.app.books(), each)) {
          s.record(at, {noInvoice: undefined});
        }
      });
    }
  }),
);

test('through edits, suggestions, Undo, restarts and saves, nothing that the user chose changes by itself', async () => {
  const app = await startApp({seed: seed()});
  let guesses = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SLIP_TYPES),
      fc.array(step, {minLength: 8, maxLength: 24}),
      async (type, steps) => {
        const session = new Session(app, openForm(app, type));
        for (const take of steps) {
          await take(session);
          session.check();
        }
        guesses += session.guesses;
      },
    ),
    {seed: 13, numRuns: 200},
  );
  expect(guesses).toBeGreaterThan(300);
});
