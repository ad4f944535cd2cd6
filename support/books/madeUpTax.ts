import type {TaxRow} from '@/domain/taxTable';

/** For a test that adds it to the table, as a new law would. */
export const MADE_UP_ROW: TaxRow = {
  rate: 3,
  name: {en: 'Made-up 3%', ja: '架空3%'},
  reduced: true,
  from: '2027-01-06',
  until: '2027-02-28',
};
