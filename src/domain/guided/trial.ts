import {defaultAccountId} from '../chart/defaultChart';
import {NO_SIDES, emptyLine, type DraftLine} from '../slips/draft';
import {withCells} from '../slips/origins';
import type {Template} from './template';

const CASH = defaultAccountId('111');

/** A cash line on the template's account for the firm to try it on. Nothing on it counts as chosen. */
export const trialLine = (
  {accountId}: Template,
  amount: string,
): DraftLine => ({
  ...withCells(
    emptyLine(NO_SIDES),
    {debitAccountId: accountId, creditAccountId: CASH},
    'app',
  ),
  amount,
});
