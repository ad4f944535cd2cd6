import {NIL, v5} from 'uuid';
import type {SentReceipt} from '../api/batch';
import type {Books} from '../books';
import {storedFormOf} from '../receipts/importRules';
import type {Receipt} from '../receipts/receipt';

/** The unlinked receipts while a batch comes in, and the records for files that must be fetched. */
export class ReceiptPool {
  /** Those that the books did not have. */
  readonly fetched: Receipt[] = [];
  private readonly free: Set<Receipt>;
  private readonly byHash = new Map<string, Receipt[]>();
  private usedIds?: Set<string>;

  constructor(
    private readonly books: Books,
    private readonly batchId: string,
  ) {
    this.free = new Set();
    this.release(books.unlinkedReceipts);
  }

  get unlinked(): Receipt[] {
    return [...this.free];
  }

  release(receipts: readonly Receipt[] = []): void {
    for (const receipt of receipts) {
      this.free.add(receipt);
      const alike = this.byHash.get(receipt.sha256) ?? [];
      this.byHash.set(receipt.sha256, [...alike, receipt]);
    }
  }

  /** For each sent receipt the same file from `own`, else an unlinked one, else a new record. */
  take(sent: readonly SentReceipt[], own: readonly Receipt[] = []): Receipt[] {
    const taken: Receipt[] = [];
    for (const receipt of sent) {
      const same =
        own.find(
          each => each.sha256 === receipt.sha256 && !taken.includes(each),
        ) ??
        this.byHash.get(receipt.sha256)?.find(each => this.free.delete(each));
      taken.push(same ?? this.toFetch(receipt));
    }
    return taken;
  }

  /**
   * Under an id of its own, since these books may have the original on another
   * slip. The id is the same at every attempt, so a download is not repeated.
   */
  private toFetch({key, ...sent}: SentReceipt): Receipt {
    this.usedIds ??= new Set(
      Object.values(this.books.months)
        .flatMap(slips => slips.flatMap(slip => slip.receipts ?? []))
        .concat(this.books.unlinkedReceipts)
        .map(receipt => receipt.id),
    );
    let id = v5(this.batchId + sent.id, NIL);
    while (this.usedIds.has(id)) {
      id = v5(id, NIL);
    }
    this.usedIds.add(id);
    const {mime, extension} = storedFormOf(sent.mime);
    const localPath = `receipts/${id}.${extension}`;
    const receipt = {...sent, id, mime, localPath, remoteKey: key};
    this.fetched.push(receipt);
    return receipt;
  }
}
