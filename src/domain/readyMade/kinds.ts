import type {EntityType} from '../business';
import {cashCount, household} from './adjustments';
import type {Kind} from './kind';
import {KIND_NAMES, type KindName} from './memory';
import {card, fee, loan, payroll, received} from './payments';

export const KINDS: Record<KindName, Kind> = {
  payroll,
  received,
  fee,
  loan,
  card,
  cashCount,
  household,
};

export const kindsFor = (entity: EntityType): KindName[] =>
  KIND_NAMES.filter(name => (KINDS[name].only ?? entity) === entity);
