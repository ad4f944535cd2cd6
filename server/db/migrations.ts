import {sql, type Kysely, type Migration} from 'kysely';
import type {Engine} from './tables';

function firstTables(engine: Engine): string {
  const seq = `seq ${engine === 'sqlite' ? 'integer' : 'serial'} primary key`;
  const keyOnly = engine === 'sqlite' ? 'without rowid' : '';
  return `
    create table firms (
      id text primary key, name text not null, invite_code text not null unique);
    create table users (
      id text primary key, email text not null unique, password_hash text not null,
      role text not null, firm_id text references firms);
    create table sessions (
      token_hash text primary key, user_id text not null references users,
      expires_at bigint not null);
    create index sessions_by_user on sessions (user_id);
    create table attempts (
      subject text not null, origin text not null, count integer not null,
      ends_at bigint not null, primary key (subject, origin));
    create table businesses (
      ${seq}, id text not null unique, user_id text not null unique references users,
      firm_id text references firms, name text not null, entity_type text not null,
      fiscal_start_month integer not null, linked_at text not null,
      stored_bytes bigint not null default 0);
    create index businesses_by_firm on businesses (firm_id, seq);
    create table client_accounts (
      ${seq}, business_id text not null references businesses (id), id text not null,
      content text not null, unique (business_id, id));
    create table templates (
      ${seq}, firm_id text not null references firms, id text not null,
      account_id text not null, version integer not null, withdrawn_at text,
      content text not null, unique (firm_id, id));
    create table media (
      key text primary key, business_id text not null references businesses (id),
      mime text not null, bytes integer not null);
    create table batches (
      ${seq}, id text not null unique, business_id text not null references businesses (id),
      business_name text not null, firm_id text not null references firms,
      period_from text not null, period_to text not null, status text not null, note text,
      submitted_at text not null, decided_at text, decided_by text references users,
      slip_count integer not null, image_count integer not null, total bigint not null);
    create index batches_by_business on batches (business_id, seq);
    create index batches_by_firm on batches (firm_id, status, seq);
    create table batch_contents (
      batch_seq integer primary key references batches, marks text not null,
      content text not null);
    create table batch_media (
      key text not null references media, batch_seq integer not null references batches,
      primary key (key, batch_seq)) ${keyOnly};
    create table held_slips (
      business_seq integer not null, slip_id text not null,
      primary key (business_seq, slip_id)) ${keyOnly};
    create table cancelled_batches (
      business_id text not null references businesses (id), id text not null,
      primary key (business_id, id)) ${keyOnly}`;
}

// A business that was unlinked before is put down to the firm of its last batch, or to the only firm.
const REVIEW_AND_EXPORT = `
    alter table batches add column slip_notes text;
    alter table batches add column exported_at text;
    alter table batches add column exported_slip_count integer not null default 0;
    alter table batches add column exported_periods text not null default '[]';
    create index batches_by_client on batches (business_id, firm_id, status);
    create table export_names (
      firm_id text not null references firms,
      business_id text not null references businesses (id), id text not null,
      name text not null, primary key (firm_id, business_id, id));
    create table batch_charts (
      batch_seq integer primary key references batches, content text not null);
    create table firm_phrases (
      firm_id text primary key references firms, version integer not null,
      content text not null);
    alter table businesses add column former_firm_id text references firms;
    update businesses set former_firm_id = coalesce(
      (select firm_id from batches where business_id = businesses.id order by seq desc limit 1),
      (select min(id) from firms having count(*) = 1))
      where firm_id is null`;

async function runScript(db: Kysely<unknown>, statements: string) {
  for (const statement of statements.split(';')) {
    await sql.raw(statement).execute(db);
  }
}

/** One batch is in memory at a time. */
async function copyBatchCharts(db: Kysely<unknown>) {
  const batches = await sql<{seq: number}>`select seq from batches`.execute(db);
  for (const {seq} of batches.rows) {
    const {rows} = await sql<{content: string}>`
      select content from batch_contents where batch_seq = ${seq}`.execute(db);
    const {accounts, subAccounts} = JSON.parse(rows[0].content);
    const chart = JSON.stringify({accounts, subAccounts});
    await sql`insert into batch_charts values (${seq}, ${chart})`.execute(db);
  }
}

/** Run in the order of their names. A released migration is never edited: add one. */
export const migrations = (engine: Engine): Record<string, Migration> => ({
  '001-first-tables': {up: db => runScript(db, firstTables(engine))},
  '002-review-and-export': {
    async up(db) {
      await runScript(db, REVIEW_AND_EXPORT);
      await copyBatchCharts(db);
    },
  },
});
