import {utf8fromString} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {SUMS, checkLimits, sumLine} from '@/domain/backup/layout';
import {END_LENGTH, paddingAfter, toHeader} from '@/domain/backup/tar';
import type {Files} from '../device/types';
import {CHUNK, inChunks} from './job';

/** Appends entries to a tar file, and ends it with their SHA-256 sums. */
export class ArchiveWriter {
  private readonly sums: string[] = [];
  private waiting: Uint8Array[] = [];
  private waitingBytes = 0;

  constructor(
    private readonly files: Files,
    private readonly path: string,
    private readonly time: Date,
  ) {}

  async addText(name: string, text: string): Promise<void> {
    const bytes = utf8fromString(text);
    // Only a file can be hashed natively, and JavaScript is far too slow at it.
    const scratch = `${this.path}.entry`;
    await this.files.remove(scratch);
    await this.entry(name, bytes.length, async () => {
      for (let at = 0; at < bytes.length; at += CHUNK) {
        const chunk = bytes.subarray(at, at + CHUNK);
        await this.files.append(scratch, chunk);
        await this.put(chunk);
      }
      return this.files.sha256(scratch);
    });
  }

  /** Under its own path. */
  addFile(path: string, size: number): Promise<void> {
    return this.entry(path, size, async () => {
      await inChunks(this.files, {path, size}, bytes => this.put(bytes));
      return this.files.sha256(path);
    });
  }

  async finish(): Promise<void> {
    await this.addText(SUMS, `${this.sums.join('\n')}\n`);
    await this.put(new Uint8Array(END_LENGTH));
    await this.flush();
  }

  private async entry(name: string, size: number, body: () => Promise<string>) {
    checkLimits({name, size}, this.sums.length);
    await this.put(toHeader({name, size}, this.time));
    this.sums.push(sumLine(name, await body()));
    await this.put(new Uint8Array(paddingAfter(size)));
  }

  private async put(bytes: Uint8Array): Promise<void> {
    if (this.waitingBytes + bytes.length > CHUNK) {
      await this.flush();
    }
    this.waiting.push(bytes);
    this.waitingBytes += bytes.length;
  }

  private async flush(): Promise<void> {
    await this.files.append(this.path, concatBytes(...this.waiting));
    this.waiting = [];
    this.waitingBytes = 0;
  }
}
