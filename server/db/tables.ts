import type {Generated, Kysely} from 'kysely';
import type {UserRole} from '@/domain/api/auth';
import type {ServerStatus} from '@/domain/api/batch';
import type {EntityType} from '@/domain/business';

/** `seq` is the order of arrival, and the cursor of paged lists. */
interface Ordered {
  seq: Generated<number>;
}

/** Columns named `content` or `marks` hold JSON text; days and instants are ISO text. */
export interface Tables {
  firms: {id: string; name: string; inviteCode: string};
  users: {
    id: string;
    email: string;
    passwordHash: string;
    role: UserRole;
    /** Staff only: a bookkeeper's firm is their business's. */
    firmId: string | null;
  };
  sessions: {tokenHash: string; userId: string; expiresAt: number};
  attempts: {subject: string; origin: string; count: number; endsAt: number};
  businesses: Ordered & {
    id: string;
    userId: string;
    firmId: string | null;
    /** The firm that unlinked it, until it links again. */
    formerFirmId: string | null;
    name: string;
    entityType: EntityType;
    fiscalStartMonth: number;
    linkedAt: string;
    storedBytes: Generated<number>;
  };
  clientAccounts: Ordered & {businessId: string; id: string; content: string};
  templates: Ordered & {
    firmId: string;
    id: string;
    accountId: string;
    version: number;
    withdrawnAt: string | null;
    content: string;
  };
  media: {key: string; businessId: string; mime: string; bytes: number};
  batches: Ordered & {
    id: string;
    businessId: string;
    businessName: string;
    firmId: string;
    periodFrom: string;
    periodTo: string;
    status: ServerStatus;
    note: string | null;
    /** JSON. */
    slipNotes: string | null;
    submittedAt: string;
    decidedAt: string | null;
    decidedBy: string | null;
    slipCount: number;
    imageCount: number;
    total: number;
    exportedAt: string | null;
    exportedSlipCount: Generated<number>;
    /** JSON. */
    exportedPeriods: Generated<string>;
  };
  exportNames: {firmId: string; businessId: string; id: string; name: string};
  firmPhrases: {firmId: string; version: number; content: string};
  batchContents: {batchSeq: number; marks: string; content: string};
  /** A batch's accounts and sub-accounts again, to be read without its slips. */
  batchCharts: {batchSeq: number; content: string};
  batchMedia: {key: string; batchSeq: number};
  /** The slips in a submitted or accepted batch. Its key is what makes a slip arrive once. */
  heldSlips: {businessSeq: number; slipId: string};
  cancelledBatches: {businessId: string; id: string};
}

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
