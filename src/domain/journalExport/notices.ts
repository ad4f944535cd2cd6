import type {Problem} from '../problem';
import type {SlipContent, SlipType} from '../slips/slip';

/** The files are for Japanese software, whatever language the app shows. */
export const TYPE_NAMES: Record<SlipType, string> = {
  receipt: '入金',
  payment: '出金',
  sales: '売上',
  purchase: '仕入',
  transfer: '振替',
};

export type SlipHead = Pick<SlipContent, 'type' | 'number' | 'date'>;

/** 出金 12 */
export const slipLabel = ({type, number}: SlipHead): string =>
  `${TYPE_NAMES[type]} ${number}`;

/** Something that the files do not hold as the client wrote it. */
export interface Notice extends Problem {
  /** The first slip that it concerns. */
  slip: string;
  slipCount: number;
}

/** Descriptions can be thousands, and would bury the few notices that need a decision. */
const LISTED_LAST = ['journalExport.descriptionCut', 'journalExport.formula'];

/** Gathers each distinct notice once, with the slips that it concerns. */
export class Notices {
  private readonly all = new Map<string, Notice>();
  private readonly ofThisSlip = new Set<Notice>();
  private slip: SlipHead | undefined;

  add(found: Problem, slip: SlipHead): void {
    if (slip !== this.slip) {
      this.slip = slip;
      this.ofThisSlip.clear();
    }
    const key = JSON.stringify(found);
    const notice = this.all.get(key) ?? {
      ...found,
      slip: `${slip.date} ${slipLabel(slip)}`,
      slipCount: 0,
    };
    this.all.set(key, notice);
    if (!this.ofThisSlip.has(notice)) {
      this.ofThisSlip.add(notice);
      notice.slipCount++;
    }
  }

  list(): Notice[] {
    const rank = ({code}: Notice) => LISTED_LAST.indexOf(code);
    return [...this.all.values()].sort((a, b) => rank(a) - rank(b));
  }
}
