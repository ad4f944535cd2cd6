import type {Business} from '../business';
import {checkedName} from '../chart/editing';
import type {Documents} from '../documents';
import {Refusal} from '../problem';

export type BusinessDetails = Pick<Business, 'name' | 'fiscalStartMonth'>;

/** Numbers run within a fiscal year, so moving its start could repeat one. */
export const isFiscalStartFixed = (counters: Documents['counters']): boolean =>
  Object.keys(counters).length > 0;

export function changeBusiness(
  {business, counters}: Pick<Documents, 'business' | 'counters'>,
  {name, fiscalStartMonth}: BusinessDetails,
): Business {
  if (
    fiscalStartMonth !== business.fiscalStartMonth &&
    isFiscalStartFixed(counters)
  ) {
    throw new Refusal('settings.fiscalStartFixed');
  }
  return {...business, name: checkedName(name), fiscalStartMonth};
}
