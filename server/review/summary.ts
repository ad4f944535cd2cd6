import type {ExpressionBuilder} from 'kysely';
import type {ServerStatus} from '@/domain/api/batch';
import type {SlipNotes} from '@/domain/review/slipNotes';
import type {Tables} from '../db/tables';

/** Selected beside a batch, so that a renamed business has one name on old and new batches. */
export const currentName = (eb: ExpressionBuilder<Tables, 'batches'>) =>
  eb
    .selectFrom('businesses')
    .select('name')
    .whereRef('businesses.id', '=', 'batches.businessId')
    .as('currentName');

interface Row {
  businessName: string;
  currentName?: string | null;
  slipNotes: string | null;
  status: ServerStatus;
  decidedBy: string | null;
}

/** A row of `batches` as the API gives it. */
export const summaryOf = <Batch extends Row>({slipNotes, ...row}: Batch) => ({
  ...row,
  businessName: row.currentName ?? row.businessName,
  slipNotes: slipNotes ? (JSON.parse(slipNotes) as SlipNotes) : undefined,
  returnedByClient: (row.status === 'returned' && !row.decidedBy) || undefined,
});
