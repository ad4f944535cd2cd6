import {Zip, ZipPassThrough} from 'fflate';
import type {Files} from '../device/types';

/** A ZIP file written to disk as it is filled, one entry after another. */
export class ZipFile {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.chunks.push(chunk);
  });
  private entry: ZipPassThrough | undefined;

  constructor(
    private readonly files: Files,
    readonly path: string,
  ) {}

  /** A new name ends the entry before it. */
  append(name: string, bytes: Uint8Array): Promise<void> {
    if (this.entry?.filename !== name) {
      this.endEntry();
      this.entry = new ZipPassThrough(name);
      this.zip.add(this.entry);
    }
    this.entry.push(bytes);
    return this.flush();
  }

  end(): Promise<void> {
    this.endEntry();
    this.zip.end();
    return this.flush();
  }

  private endEntry(): void {
    this.entry?.push(new Uint8Array(0), true);
  }

  private async flush(): Promise<void> {
    for (const chunk of this.chunks.splice(0)) {
      if (chunk.length) {
        await this.files.append(this.path, chunk);
      }
    }
  }
}
