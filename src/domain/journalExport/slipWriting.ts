import Papa from 'papaparse';
import {findAccount, type Account, type Chart} from '../chart/account';
import type {Problem} from '../problem';
import {ACCOUNT_FIELD, type Side, type SlipLine} from '../slips/slip';
import type {Written} from './cp932';
import type {Notices, SlipHead} from './notices';

/** What a format needs to write slips. */
export class SlipWriting {
  constructor(
    private readonly chart: Chart,
    private readonly names: Map<string, Written>,
    private readonly notices: Notices,
  ) {}

  account(line: SlipLine, side: Side): Account {
    return findAccount(this.chart, line[ACCOUNT_FIELD[side]]) as Account;
  }

  /** Empty for no sub-account. */
  name(id: string | null, slip: SlipHead): string {
    return id ? this.text(this.names.get(id) as Written, slip) : '';
  }

  text({text, notices}: Written, slip: SlipHead): string {
    notices.forEach(notice => this.note(notice, slip));
    return text;
  }

  note(notice: Problem, slip: SlipHead): void {
    this.notices.add(notice, slip);
  }
}

export type Cells = (string | number)[];

/** Text is quoted, numbers are not, and every row ends in CRLF. */
export const csvText = (rows: Cells[]): string =>
  `${Papa.unparse(rows, {quotes: cell => typeof cell === 'string'})}\r\n`;

/** Adds bytes to the end of a file. Each file is finished before the next is begun. */
export type Append = (name: string, bytes: Uint8Array) => Promise<void>;
