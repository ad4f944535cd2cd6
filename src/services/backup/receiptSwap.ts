import type {Files} from '../device/types';
import {receiptSizes} from '../receipts/receiptFiles';
import {THUMBNAIL_FOLDER} from '../receipts/thumbnails';
import {reached, type Job} from './job';
import type {StagedBackup} from './stageBackup';

/**
 * Brings a backup's receipt files in beside those of the present books. No file
 * that was there is touched until `settle`, once the new books are stored.
 */
export class ReceiptSwap {
  private before: string[] = [];
  private readonly added: string[] = [];
  /** Paths at which the device has a file that is not the receipt's. */
  private readonly wrong: string[] = [];

  constructor(
    private readonly files: Files,
    private readonly backup: StagedBackup,
  ) {}

  async bringIn(job: Job): Promise<void> {
    const {held, named} = this.backup;
    const present = await receiptSizes(this.files);
    this.before = [...present.keys()];
    for (const [at, path] of held.entries()) {
      if (!present.has(path)) {
        this.added.push(path);
        await this.moveIn(path);
      } else if ((await this.files.sha256(path)) !== named.get(path)) {
        this.wrong.push(path);
      }
      reached(job, at + 1, held.length);
    }
  }

  async settle(): Promise<void> {
    for (const path of this.wrong) {
      await this.moveIn(path);
    }
    const unnamed = this.before.filter(path => !this.backup.named.has(path));
    await this.remove([THUMBNAIL_FOLDER, ...unnamed]);
  }

  /** For books that did not replace the present ones after all. */
  takeBack(): Promise<void> {
    return this.remove(this.added);
  }

  private moveIn(path: string): Promise<void> {
    return this.files.move(`${this.backup.folder}/${path}`, path);
  }

  private async remove(paths: readonly string[]): Promise<void> {
    for (const path of paths) {
      await this.files.remove(path);
    }
  }
}
