import type {EntityType} from '@/domain/business';
import type {SetupAnswers} from '@/domain/setup';
import {parseBalance} from '@/domain/typing/amount';

/** The answers as typed. */
export interface SetupForm {
  name: string;
  entityType: EntityType;
  fiscalStartMonth: number;
  cash: string;
  pettyCash: string;
  banks: {name: string; reading?: string; balance: string}[];
}

const balanceOf = (typed: string) => parseBalance(typed).value as number;

/** For a form whose fields have passed their checks. */
export const answersOf = (form: SetupForm): SetupAnswers => ({
  ...form,
  cash: balanceOf(form.cash),
  pettyCash: balanceOf(form.pettyCash),
  banks: form.banks.map(({name, reading, balance}) => ({
    name,
    reading,
    balance: balanceOf(balance),
  })),
});
