import type {EntityType} from '../business';
import type {TaxCategory} from '../tax';
import type {Account, Category, Role} from './account';
import rows from './defaultAccounts.json';

/** The same in every install and in both charts, so one template fits every client. */
export const defaultAccountId = (code: string): string =>
  `00000000-0000-4000-8000-${code.padStart(12, '0')}`;

function toAccount(row: (typeof rows)[number], entity: EntityType): Account {
  const sole = entity === 'sole';
  return {
    id: defaultAccountId(row.code),
    code: row.code,
    name: (sole && row.soleName) || row.name,
    reading: (sole && row.soleReading) || row.reading,
    englishName: row.englishName,
    category: row.category as Category,
    role: row.role as Role,
    defaultTax: row.defaultTax as TaxCategory,
    hidden: false,
  };
}

export const defaultChart = (entity: EntityType): Account[] =>
  rows
    .filter(row => row.entity === 'both' || row.entity === entity)
    .map(row => toAccount(row, entity));

/** Both charts together, under the corporation's names: what a firm sees. */
export const everyDefaultAccount = (): Account[] =>
  rows.map(row => toAccount(row, 'corporation'));
