const MIB = 1024 * 1024;

/** A call's whole time; for a receipt file, the time allowed without progress. */
export const TIMEOUT_MS = 15_000;

/** A busy year is 10,000 slips in some 7 MiB. */
export const MAX_BATCH_SLIPS = 20_000;
export const MAX_BATCH_BYTES = 32 * MIB;
/** Objects and lists in one body. A slip with one line has four. */
export const MAX_BODY_NODES = 1_000_000;
/** Every other JSON body. */
export const MAX_BODY_BYTES = 2 * MIB;
/** Receipt files and batches together, for one business. */
export const MAX_STORAGE_BYTES = 200 * 1024 * MIB;

export const MAX_ACCOUNTS = 2_000;
export const MAX_SUB_ACCOUNTS = 20_000;
export const MAX_TEMPLATES = 1_000;
export const MAX_KEYS_ASKED = 1_000;
export const NOTE_LIMIT = 1_000;

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
