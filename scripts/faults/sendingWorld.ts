import assert from 'node:assert/strict';
import {seededRandom} from '~/support/books/sampleBooks';
import type {Submission} from '@/domain/api/batch';
import {createFirmApi} from '@/services/firmApi/createFirmApi';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {signIn} from '@/store/session';
import {FAULTS, withFaults, type Fault} from './sendingFaults';
import {PASSWORD, type SimulatedFirm} from './sendingFirm';
import {deletionsIn, Model, saveAct, type Heard} from './sendingModel';
import {labelOf, Tablet} from './sendingTablet';

export const LOGIN = {email: 'client@example.com', password: PASSWORD};

/** One business: its tablets, its firm's server and the network between them. */
export class World {
  readonly model = new Model();
  readonly tablets: Tablet[] = [];
  /** Requests that the app has given up on, and that are still on their way. */
  readonly late: (() => Promise<unknown>)[] = [];
  readonly random: () => number;
  serverHeard: Heard = new Set();
  faulty = false;
  /** Whether some tablet's old month has been damaged. */
  damaged = false;
  /** What someone does while a tablet's call is on its way. */
  interrupt: (caller: Tablet) => Promise<void> = async () => {};
  private readonly deletionsBefore = new Map<string, string[]>();
  private readonly sentUnasked: string[] = [];

  constructor(
    readonly firm: SimulatedFirm,
    seed: number,
    readonly note: (event: string) => void,
  ) {
    this.random = seededRandom(1 + ((seed * 2654435761) % 2147483646));
  }

  pick = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(this.random() * items.length)];

  async withoutFaults<Result>(job: () => Promise<Result>): Promise<Result> {
    const before = this.faulty;
    this.faulty = false;
    return job().finally(() => (this.faulty = before));
  }

  addTablet(): Tablet {
    const tablet = new Tablet('XY'[this.tablets.length], {
      diesAt: call => {
        const dies = this.faulty && this.random() < 0.015;
        if (dies) {
          this.note(`killed ${call}`);
        }
        return dies;
      },
      apiFor: (caller, process, options) =>
        withFaults(this.watched(createFirmApi(options)), {
          faultFor: (call, [batch]) => {
            const id = call === 'submitBatch' && (batch as Submission).id;
            if (id && !process.over && caller.restoredQueue.has(id)) {
              this.sentUnasked.push(id);
            }
            return process.over ? 'killedBefore' : this.faultFor(call);
          },
          kill: process.kill,
          delay: request => this.late.push(request),
          restartServer: this.firm.restart,
          interrupt: async () =>
            process.over ? undefined : this.interrupt(caller),
        }),
    });
    this.tablets.push(tablet);
    return tablet;
  }

  signIn(tablet: Tablet): Promise<void> {
    return this.withoutFaults(() =>
      tablet.app.dispatch(signIn(this.firm.address, LOGIN)),
    );
  }

  /** A batch that the user has just queued should tell of every deletion before it. */
  noteQueued(tablet: Tablet): void {
    for (const {id} of tablet.app.books().history.batches) {
      if (!this.deletionsBefore.has(id)) {
        this.deletionsBefore.set(id, deletionsIn(tablet.heard));
      }
    }
  }

  /** Every act that some tablet or the server still has. */
  heard(): string[] {
    assert.deepEqual(this.sentUnasked, [], 'A restored queue was sent unasked');
    const all = [this.serverHeard, ...this.tablets.map(({heard}) => heard)];
    return all.flatMap(heard => [...heard]);
  }

  private watched(api: FirmApi): FirmApi {
    const submitBatch = async (batch: Submission) => {
      const summary = await api.submitBatch(batch);
      batch.slips.forEach(slip =>
        this.serverHeard.add(saveAct(slip.id, labelOf(slip))),
      );
      this.deletionsBefore
        .get(batch.id)
        ?.filter(act => this.model.isPlain(act.split(' ')[0]))
        .forEach(act => this.serverHeard.add(act));
      return summary;
    };
    return {...api, submitBatch};
  }

  private faultFor(call: string): Fault | undefined {
    const chance = call === 'submitBatch' ? 0.4 : 0.05;
    let fault =
      this.faulty && this.random() < chance ? this.pick(FAULTS) : undefined;
    // A restart takes as long as a whole schedule.
    if (fault === 'serverRestarted' && this.random() > 0.15) {
      fault = 'userActs';
    }
    if (fault) {
      this.note(`${fault} ${call}`);
    }
    return fault;
  }
}
