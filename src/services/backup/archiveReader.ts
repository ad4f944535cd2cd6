import {
  LABEL,
  checkLimits,
  damaged,
  isKnownEntry,
} from '@/domain/backup/layout';
import {
  BLOCK,
  END_LENGTH,
  fromHeader,
  nameIn,
  paddingAfter,
  type Entry,
} from '@/domain/backup/tar';
import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';
import {inChunks} from './job';

/** Takes the entries of a tar file out, one after another. */
export class ArchiveReader {
  /** Where the next header starts. */
  position = 0;
  private readonly seen = new Set<string>();

  constructor(
    private readonly files: Files,
    private readonly path: string,
    readonly size: number,
  ) {}

  /** Writes the next entry to a file of its name in `folder`, and gives that name. */
  async extractNext(folder: string): Promise<string> {
    const {name, size} = await this.readHeader();
    const start = this.position + BLOCK;
    this.position = start + size + paddingAfter(size);
    if (this.position + END_LENGTH > this.size) {
      throw new Refusal('backup.truncated');
    }
    await inChunks(this.files, {path: this.path, start, size}, bytes =>
      this.files.append(`${folder}/${name}`, bytes),
    );
    return name;
  }

  private async readHeader(): Promise<Entry> {
    const block = await this.files.read(this.path, this.position, BLOCK);
    const expected = `${LABEL}\0`.slice(0, block.length);
    if (this.position === 0 && !`${nameIn(block)}\0`.startsWith(expected)) {
      throw new Refusal('backup.foreign');
    }
    if (block.length < BLOCK) {
      throw new Refusal('backup.truncated');
    }
    const entry = fromHeader(block);
    if (!entry || !isKnownEntry(entry.name) || this.seen.has(entry.name)) {
      throw damaged(entry?.name ?? `@${this.position}`);
    }
    checkLimits(entry, this.seen.size);
    this.seen.add(entry.name);
    return entry;
  }
}
