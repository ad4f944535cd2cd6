import {linkedFirmOf} from '@/domain/api/auth';
import {
  clientAccountSchema,
  clientSchema,
  newPasswordSchema,
} from '@/domain/api/firm';
import {pageQuerySchema, pageSchema} from '@/domain/api/paging';
import {listClientAccounts} from '../firms/clientAccounts';
import {listClients, resetClientPassword, unlinkClient} from '../firms/clients';
import {idParams, NO_CONTENT, route, type Routes} from '../http/route';

export const clientRoutes: Routes = (app, context) => {
  app.get(
    '/clients',
    route('firmStaff', 'The linked businesses', {
      querystring: pageQuerySchema,
      response: {200: pageSchema(clientSchema)},
    }),
    ({caller, query}) => listClients(context, linkedFirmOf(caller), query),
  );

  app.get(
    '/clients/unlinked',
    route('firmStaff', 'Unlinked businesses that have not linked since', {
      querystring: pageQuerySchema,
      response: {200: pageSchema(clientSchema)},
    }),
    ({caller, query}) =>
      listClients(context, linkedFirmOf(caller), query, 'formerFirmId'),
  );

  app.get(
    '/clients/accounts',
    route('firmStaff', 'The accounts that clients added', {
      querystring: pageQuerySchema,
      response: {200: pageSchema(clientAccountSchema)},
    }),
    ({caller, query}) =>
      listClientAccounts(context, linkedFirmOf(caller), query),
  );

  app.post(
    '/clients/:id/password',
    route('firmStaff', 'Give a client a new random password', {
      params: idParams,
      response: {200: newPasswordSchema},
    }),
    async ({caller, params: {id}}) => ({
      password: await resetClientPassword(context, linkedFirmOf(caller), id),
    }),
  );

  app.delete(
    '/clients/:id',
    route('firmStaff', 'Unlink a client', {
      params: idParams,
      response: NO_CONTENT,
    }),
    async ({caller, params}, reply) => {
      await unlinkClient(context, linkedFirmOf(caller), params.id);
      reply.status(204);
    },
  );
};
