import {
  batchSummarySchema,
  inboxQuerySchema,
  returnSchema,
} from '@/domain/api/batch';
import {pageSchema} from '@/domain/api/paging';
import {resendSchema} from '@/domain/review/resend';
import {acceptBatch, returnBatch} from '../batches/decide';
import {idParams, route, type Routes} from '../http/route';
import {inbox} from './inbox';
import {readResend} from './resend';

const summary = {200: batchSummarySchema};

export const reviewRoutes: Routes = (app, context) => {
  app.get(
    '/batches/inbox',
    route('firmStaff', 'Received batches, oldest first; decided ones newest', {
      querystring: inboxQuerySchema,
      response: {200: pageSchema(batchSummarySchema)},
    }),
    ({caller, query}) => inbox(context, caller, query),
  );

  app.get(
    '/batches/:id/resend',
    route('firmStaff', 'How a batch differs from the returned ones before it', {
      params: idParams,
      response: {200: resendSchema},
    }),
    ({caller, params}) => readResend(context, caller, params.id),
  );

  app.post(
    '/batches/:id/accept',
    route('firmStaff', 'Accept a batch', {params: idParams, response: summary}),
    ({caller, params}) => acceptBatch(context, caller, params.id),
  );

  app.post(
    '/batches/:id/return',
    route('firmStaff', 'Return a batch with a note, and any on single slips', {
      params: idParams,
      body: returnSchema,
      response: summary,
    }),
    ({caller, params, body}) => returnBatch(context, caller, params.id, body),
  );
};
