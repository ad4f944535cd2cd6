import {TODAY} from '~/support/books/seeds';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {memoryStore} from '~/support/standIns/memoryStore';
import {startApp, type TestApp} from '~/support/standIns/testApp';
import {Refusal} from '@/domain/problem';
import type {Slip} from '@/domain/slips/slip';
import type {FirmApi, FirmApiOptions} from '@/services/firmApi/firmApi';
import {syncWithFirm} from '@/store/firmSync';
import {saveAct, type Heard} from './sendingModel';

export const labelOf = (slip: Pick<Slip, 'lines'>): string =>
  slip.lines[0].description;

export interface Process {
  over: boolean;
  /** Ends it, and throws. */
  kill(): never;
}

export interface TabletHooks {
  /** Whether the app is killed at this write. */
  diesAt(call: string): boolean;
  apiFor(tablet: Tablet, process: Process, options: FirmApiOptions): FirmApi;
}

/** One device through the lives of its app, and what its user has seen and done on it. */
export class Tablet {
  app!: TestApp;
  process!: Process;
  stored = new Map<string, string>();
  heard: Heard = new Set();
  /** Batches that were queued in a backup, which may go only when the user says so. */
  restoredQueue = new Set<string>();
  clockOffsetMs = 0;
  /** In the middle of an action or a round. */
  busy = false;
  roundDue = false;
  private ticks = 0;

  constructor(
    readonly name: string,
    private readonly hooks: TabletHooks,
  ) {}

  /** A new process. The old one can no longer reach anything. `blank` starts on a new device. */
  async launch({blank = false} = {}): Promise<void> {
    const process: Process = {
      over: false,
      kill() {
        process.over = true;
        throw new Refusal('killed.app');
      },
    };
    const device = fakeDevice();
    if (this.process) {
      this.process.over = true;
    }
    if (blank) {
      this.stored = new Map();
    } else if (this.app) {
      this.app.device.fake.disk.forEach((bytes, path) =>
        device.fake.disk.set(path, bytes),
      );
    }
    this.process = process;
    let started = false;
    const mayDie = (call: string, isWrite: boolean) =>
      (process.over || (started && isWrite && this.hooks.diesAt(call))) &&
      process.kill();
    const keyValues = memoryStore(this.stored);
    // Settings are written on a timer, which no seed can repeat.
    keyValues.before = (call, [key]) =>
      mayDie(call, call === 'setMany' && key !== 'settings');
    device.fake.before = call => mayDie(call, /write|move/.test(call));
    const morning = new Date(`${TODAY}T09:00:00`).getTime();
    this.app = await startApp({
      keyValues,
      device,
      now: () => new Date(morning + this.clockOffsetMs + 1000 * this.ticks++),
      createFirmApi: options => this.hooks.apiFor(this, process, options),
    });
    started = true;
  }

  /** Those in memory. */
  slips(): Slip[] {
    return Object.values(this.app.books().months).flat();
  }

  sync(): Promise<void> {
    return this.app.dispatch(syncWithFirm());
  }

  /** Whatever the books have shown must not be lost afterwards. */
  look(): void {
    this.slips().forEach(slip =>
      this.heard.add(saveAct(slip.id, labelOf(slip))),
    );
  }
}
