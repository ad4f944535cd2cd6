import * as z from 'zod';
import {ENTITY_TYPES, type EntityType} from '@/domain/business';
import {daySchema} from '@/domain/calendar';
import {searchAccounts} from '@/domain/chart/accountSearch';
import {defaultChart} from '@/domain/chart/defaultChart';
import {includedTax, type TaxCategory} from '@/domain/tax';
import {parseAmount} from '@/domain/typing/amount';
import {parseDate} from '@/domain/typing/date';
import type {Kind} from './kind';

export const amount: Kind<{rows: {typed: string; amount: number | null}[]}> = (
  {rows},
  check,
) =>
  rows.forEach(row =>
    check(`"${row.typed}"`, parseAmount(row.typed).value ?? null, row.amount),
  );

export const date: Kind<{
  today: string;
  rows: {typed: string; date: string | null}[];
}> = ({today, rows}, check) =>
  rows.forEach(row =>
    check(
      `"${row.typed}"`,
      parseDate(
        row.typed,
        daySchema.parse(today, {error: () => 'today must be YYYY-MM-DD'}),
      ).value ?? null,
      row.date,
    ),
  );

export const tax: Kind<{
  rows: {amount: number; taxCategory: TaxCategory; tax: number}[];
}> = ({rows}, check) =>
  rows.forEach(row =>
    check(
      `${row.amount} ${row.taxCategory}`,
      includedTax(row.amount, row.taxCategory),
      row.tax,
    ),
  );

export const search: Kind<{
  entityType: EntityType;
  rows: {typed: string; code: string | null}[];
}> = ({entityType, rows}, check) => {
  const chart = defaultChart(
    z.enum(ENTITY_TYPES).default('corporation').parse(entityType),
  );
  for (const {typed, code} of rows) {
    const codes = searchAccounts(chart, typed)
      .slice(0, 3)
      .map(account => account.code);
    check(
      `"${typed}"`,
      code && codes.includes(code) ? code : codes.join() || null,
      code,
    );
  }
};
