import type {
  Login,
  PasswordChange,
  Profile,
  Registration,
  Session,
} from '@/domain/api/auth';
import type {
  BatchDetail,
  BatchSummary,
  InboxQuery,
  RestoredReturn,
  SentBatch,
  Submission,
} from '@/domain/api/batch';
import type {
  Client,
  ClientAccount,
  Firm,
  Link,
  OwnFirm,
  Publication,
} from '@/domain/api/firm';
import type {StoredMedia} from '@/domain/api/media';
import type {Page, PageQuery} from '@/domain/api/paging';
import type {FirmPhrases, PhrasePublication} from '@/domain/guided/firmPhrases';
import type {
  ExportMark,
  ExportName,
  ExportPlan,
} from '@/domain/journalExport/plan';
import type {Template} from '@/domain/guided/template';
import type {Resend} from '@/domain/review/resend';
import type {SlipNotes} from '@/domain/review/slipNotes';

export {FirmApiError, type FailureKind} from './firmApiError';

export interface FirmApiOptions {
  /** From `parseAddress`. */
  address: string;
  /** Asked before every call. */
  token: () => string | null | Promise<string | null>;
  /** The current token got a 401. Not called for a wrong password at sign-in. */
  onUnauthorized?: () => void;
  /** Replaces the 15 s. */
  timeoutMs?: number;
}

export interface Upload {
  businessId: string;
  sha256: string;
  mime: string;
  /** Sent untouched: `{uri}` on a device, a Blob in a browser, bytes in Node. */
  body: unknown;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Every call rejects with a `FirmApiError`, and none needs `this`. */
export interface FirmApi {
  /** Refuses with `api.serverOutdated`, as does every call that an older server would not keep whole. */
  checkVersion(): Promise<void>;
  /** 401 `api.wrongLogin`, 429 `api.tooManyAttempts`. */
  login(login: Login): Promise<Session>;
  /** Makes a bookkeeper's login and signs in; call `link` next. `api.codeUnknown`, `api.emailTaken`. */
  register(registration: Registration): Promise<Session>;
  /** Revokes this token. */
  logout(): Promise<void>;
  /** Also tells a bookkeeper that the firm has unlinked them: no `firmId`. */
  profile(): Promise<Profile>;
  /** Signs out the login's other devices. `api.wrongPassword`. */
  changePassword(change: PasswordChange): Promise<void>;
  /** The firm's published templates, for either role. `api.notLinked`. */
  templates(accountId?: string): Promise<Template[]>;
  /** The firm's phrases, for either role. `api.notLinked`. */
  firmPhrases(): Promise<FirmPhrases>;
  /** For the business that sent it and the firm that received it; else 404 `api.notFound`. */
  batch(id: string): Promise<BatchDetail>;
  /** A receipt file, checked in like manner. The timeout counts time without progress. */
  media(
    key: string,
    signal?: AbortSignal,
  ): Promise<{bytes: Uint8Array; mime: string}>;
  /** The same file, for a native viewer or download that sends headers itself. */
  mediaSource(
    key: string,
  ): Promise<{uri: string; headers: Record<string, string>}>;

  // The bookkeeper's calls.

  /** See `toLink`. 404 `api.codeUnknown`, `api.otherBooks`, `api.booksTaken`, `api.alreadyLinked`. */
  link(link: Link): Promise<Firm>;
  /** Those of the keys that the server does not hold. Any number of keys. */
  missingMedia(keys: readonly string[]): Promise<string[]>;
  /** The timeout counts time without progress. */
  uploadMedia(upload: Upload): Promise<StoredMedia>;
  /**
   * See `toSubmission`; images go first. Repeated with the same id and slips,
   * it answers with the stored batch, which may be decided by then.
   */
  submitBatch(batch: Submission): Promise<BatchSummary>;
  /**
   * Settles a batch whose POST got no answer. Null: it never arrived, and from
   * now on its id is refused. Otherwise it did arrive, and it stays.
   */
  cancelBatch(id: string): Promise<BatchSummary | null>;
  /** Repeats the firm's return to a server that has lost it. Staff see it as the client's. 409 `api.alreadyDecided`. */
  restoreReturn(id: string, notes: RestoredReturn): Promise<BatchSummary>;
  /** Newest first. */
  batches(query?: PageQuery): Promise<Page<BatchSummary>>;
  /** Oldest first, with each slip's id, type, number and date: for after a restore. */
  sentBatches(query?: PageQuery): Promise<Page<SentBatch>>;

  // The staff's calls.

  firm(): Promise<OwnFirm>;
  /** The old code stops working; linked clients stay linked. */
  changeInviteCode(): Promise<OwnFirm>;
  /** In the order in which they first linked. */
  clients(query?: PageQuery): Promise<Page<Client>>;
  /** Those that the firm unlinked, until they link again. Their passwords can still be reset. */
  unlinkedClients(query?: PageQuery): Promise<Page<Client>>;
  /** Accounts that clients added; `everyDefaultAccount` gives the rest. */
  clientAccounts(query?: PageQuery): Promise<Page<ClientAccount>>;
  /** Signs the client out everywhere and gives their new, random password. */
  resetClientPassword(businessId: string): Promise<string>;
  /** The firm keeps the batches that it has received. */
  unlinkClient(businessId: string): Promise<void>;
  /** Gives version `baseVersion + 1`. 409 `api.templateConflict`, or one of `templateProblems`. */
  publishTemplate(publication: Publication): Promise<Template>;
  /** 409 `api.templateConflict` when `version` is not the latest. */
  withdrawTemplate(id: string, version: number): Promise<void>;
  /** Replaces them all. 409 `api.templateConflict`, or see `checkFirmPhrases`. */
  publishPhrases(publication: PhrasePublication): Promise<FirmPhrases>;
  /** Oldest first; the accepted or the returned ones newest first. */
  inbox(query?: InboxQuery): Promise<Page<BatchSummary>>;
  /** How a batch differs from the returned ones that it follows. */
  resend(id: string): Promise<Resend>;
  /** The first decision wins; a second gets 409 `api.alreadyDecided`. */
  acceptBatch(id: string): Promise<BatchSummary>;
  /** See `noteProblem`. */
  returnBatch(
    id: string,
    note: string,
    slipNotes?: SlipNotes,
  ): Promise<BatchSummary>;
  /** What `exportJournal` starts from, for a client or a former one; else 404 `api.notFound`. */
  exportPlan(businessId: string): Promise<ExportPlan>;
  /** See `exportNameProblem`. */
  setExportName(businessId: string, name: ExportName): Promise<void>;
  /** Call it once the files are saved. A repeat is harmless. */
  markExported(businessId: string, mark: ExportMark): Promise<void>;
}
