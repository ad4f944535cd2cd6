import {linkedFirmOf, type Profile} from '@/domain/api/auth';
import {
  exportMarkSchema,
  exportNameSchema,
  exportPlanSchema,
} from '@/domain/journalExport/plan';
import {NO_CONTENT, idParams, route, type Routes} from '../http/route';
import {markExported} from './marks';
import {readExportPlan, setExportName, type ClientKey} from './plan';

const clientOf = (caller: Profile, {id}: {id: string}): ClientKey => ({
  firmId: linkedFirmOf(caller),
  businessId: id,
});

export const exportRoutes: Routes = (app, context) => {
  app.get(
    '/clients/:id/export',
    route('firmStaff', "A client's batches to export, and its account names", {
      params: idParams,
      response: {200: exportPlanSchema},
    }),
    ({caller, params}) => readExportPlan(context.db, clientOf(caller, params)),
  );

  app.put(
    '/clients/:id/export/names',
    route('firmStaff', "Give the firm's own name for a client's account", {
      params: idParams,
      body: exportNameSchema,
      response: NO_CONTENT,
    }),
    async ({caller, params, body}, reply) => {
      await setExportName(context, clientOf(caller, params), body);
      reply.status(204);
    },
  );

  app.post(
    '/clients/:id/export/marks',
    route('firmStaff', 'Mark the slips of a period as exported', {
      params: idParams,
      body: exportMarkSchema,
      response: NO_CONTENT,
    }),
    async ({caller, params, body}, reply) => {
      await markExported(context, clientOf(caller, params), body);
      reply.status(204);
    },
  );
};
