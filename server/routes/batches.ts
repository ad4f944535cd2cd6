import {
  batchDetailSchema,
  batchSummarySchema,
  cancellationSchema,
  restoredReturnSchema,
  sentBatchSchema,
  submissionSchema,
} from '@/domain/api/batch';
import {MAX_BATCH_BYTES} from '@/domain/api/limits';
import {pageQuerySchema, pageSchema} from '@/domain/api/paging';
import {returnBatch} from '../batches/decide';
import {newestBatches, readBatch, sentBatches} from '../batches/read';
import {cancelBatch, submitBatch} from '../batches/submit';
import {idParams, route, type Routes} from '../http/route';

const summary = {200: batchSummarySchema};
const summaries = {200: pageSchema(batchSummarySchema)};

export const batchRoutes: Routes = (app, context) => {
  app.post(
    '/batches',
    {
      ...route('bookkeeper', 'Submit a batch; a repeat is harmless', {
        body: submissionSchema,
        response: summary,
      }),
      bodyLimit: MAX_BATCH_BYTES,
    },
    ({caller, body}) => submitBatch(context, caller, body),
  );

  app.post(
    '/batches/:id/cancel',
    route('bookkeeper', 'Bar a batch, unless it has already arrived', {
      params: idParams,
      response: {200: cancellationSchema},
    }),
    async ({caller, params}) => ({
      batch: await cancelBatch(context, caller, params.id),
    }),
  );

  app.post(
    '/batches/:id/restore-return',
    route('bookkeeper', 'Put back a return that a restored server has lost', {
      params: idParams,
      body: restoredReturnSchema,
      response: summary,
    }),
    ({caller, params, body}) => returnBatch(context, caller, params.id, body),
  );

  app.get(
    '/batches',
    route('bookkeeper', 'Statuses and return notes, newest first', {
      querystring: pageQuerySchema,
      response: summaries,
    }),
    ({caller, query}) => newestBatches(context, caller, query),
  );

  app.get(
    '/batches/sent',
    route('bookkeeper', 'Batches with their slip numbers, oldest first', {
      querystring: pageQuerySchema,
      response: {200: pageSchema(sentBatchSchema)},
    }),
    ({caller, query}) => sentBatches(context, caller, query),
  );

  app.get(
    '/batches/:id',
    route('signedIn', 'A batch with its slips and account names', {
      params: idParams,
      response: {200: batchDetailSchema},
    }),
    ({caller, params}) => readBatch(context, caller, params.id),
  );
};
