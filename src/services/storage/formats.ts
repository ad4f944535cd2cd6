import {documentsSchema, emptyDocuments} from '@/domain/documents';
import {withInferredOrigins} from '@/domain/slips/draft';

export type Json = Record<string, unknown>;

/** Turns what one format stored into what the next stores. The result is checked afterwards. */
interface Conversion {
  documents(documents: Json): Json;
  /** Matters only for a month whose slips are lost; any other is added up afresh. */
  summary(summary: Json): Json;
}

export const FORMAT_1_DOCUMENTS = [
  'business',
  'firmLink',
  'history',
  'recovery',
  'accounts',
  'subAccounts',
  'openingBalances',
  'phrases',
  'shortcuts',
  'counters',
  'drafts',
  'unlinkedReceipts',
];

/** Only the documents that came later start empty: one of its own that is missing is damage. */
function documentsFromFormat1(stored: Json): Json {
  const documents: Json = emptyDocuments();
  for (const name of FORMAT_1_DOCUMENTS) {
    documents[name] = stored[name];
  }
  const {data} = documentsSchema.safeParse(documents);
  // Documents that do not parse go on as they are, to be named by the caller's check.
  return data
    ? {
        ...data,
        drafts: data.drafts.map(each => withInferredOrigins(data, each)),
      }
    : documents;
}

/** From format 1 on. Add one whenever a stored shape changes: that raises `FORMAT`. */
const CONVERSIONS: Conversion[] = [
  {
    documents: documentsFromFormat1,
    summary: summary => ({...summary, subAccounts: {}}),
  },
];

export const FORMAT = CONVERSIONS.length + 1;

/** A value of an earlier format, from a device or a backup, in today's. */
export const converted = (
  part: keyof Conversion,
  format: number,
  stored: unknown,
): Json =>
  CONVERSIONS.slice(format - 1).reduce<Json>(
    (value, conversion) => conversion[part](value),
    {...(stored as Json)},
  );
