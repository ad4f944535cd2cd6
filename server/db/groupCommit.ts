import {sql} from 'kysely';
import type {Db} from './tables';

/** Runs the work whole or not at all, and resolves once it is on disk. */
export type Transact = <Result>(
  work: (tx: Db) => Promise<Result>,
) => Promise<Result>;

const SAVEPOINT = sql`savepoint one`;
const UNDO = sql`rollback to one`;
const RELEASE = sql`release one`;

/**
 * For SQLite, which has one writer and waits for the disk at each commit. Work
 * that arrives together shares a commit, and one part's refusal undoes only that part.
 */
export function groupCommits(db: Db): Transact {
  let group: ((tx: Db) => Promise<void>)[] = [];
  let committed: Promise<void> = Promise.resolve();

  async function commitGroup(): Promise<void> {
    await new Promise(resolve => setImmediate(resolve));
    const parts = group;
    group = [];
    await db.transaction().execute(async tx => {
      for (const part of parts) {
        await part(tx);
      }
    });
  }

  return async work => {
    let outcome!: ReturnType<typeof work>;
    group.push(async tx => {
      await SAVEPOINT.execute(tx);
      outcome = work(tx);
      await outcome.catch(() => UNDO.execute(tx));
      await RELEASE.execute(tx);
    });
    if (group.length === 1) {
      committed = commitGroup();
    }
    await committed;
    return outcome;
  };
}
