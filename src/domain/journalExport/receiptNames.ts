import {TYPE_NAMES, type SlipHead} from './notices';

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** Names receipts by date and slip: 2026-10-27_出金12_1.jpg. */
export class ReceiptNames {
  /** Two slips can share a date and a number, so the count runs on across them. */
  private readonly counts = new Map<string, number>();

  next({date, type, number}: SlipHead, {mime}: {mime: string}): string {
    const stem = `${date}_${TYPE_NAMES[type]}${number}`;
    const count = (this.counts.get(stem) ?? 0) + 1;
    this.counts.set(stem, count);
    return `${stem}_${count}.${EXTENSIONS[mime] ?? 'bin'}`;
  }
}
