import type {ExportPlan} from './plan';
import {defaultChart} from '../chart/defaultChart';
import {nameKey} from '../chart/editing';
import {addTo} from '../copying/steps';
import {byId} from '../memo';
import {compareText} from '../text';

/** An account or a sub-account to which the firm can give its own name. */
export interface Nameable {
  id: string;
  title: string;
  /** Empty when it has none. */
  firmName: string;
  searchKey: string;
}

/** The accounts that the client has sent, each before its sub-accounts; then the other default ones. */
export function nameables(plan: ExportPlan): Nameable[] {
  const {accounts, subAccounts, names, business} = plan;
  const item = (id: string, title: string, otherWords = ''): Nameable => {
    const firmName = names[id] ?? '';
    const searchKey = nameKey(`${title}|${firmName}|${otherWords}`);
    return {id, title, firmName, searchKey};
  };
  const subsOf = new Map<string, ExportPlan['subAccounts']>();
  subAccounts.forEach(sub => addTo(subsOf, sub.accountId, sub));
  const unused = defaultChart(business.entityType).filter(
    ({id}) => !byId(accounts).has(id),
  );
  const used = [...accounts].sort((a, b) => compareText(a.code, b.code));
  return [...used, ...unused].flatMap(
    ({id, name, code, reading, englishName}) => [
      item(id, name, `${code}|${reading}|${englishName}`),
      ...(subsOf.get(id) ?? []).map(sub =>
        item(sub.id, `${name} / ${sub.name}`),
      ),
    ],
  );
}
