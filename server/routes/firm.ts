import * as z from 'zod';
import {linkedFirmOf} from '@/domain/api/auth';
import {
  firmSchema,
  linkSchema,
  ownFirmSchema,
  publicationSchema,
} from '@/domain/api/firm';
import {
  firmPhrasesSchema,
  phrasePublicationSchema,
} from '@/domain/guided/firmPhrases';
import {templateSchema} from '@/domain/guided/template';
import {idSchema} from '@/domain/id';
import {changeInviteCode, ownFirm} from '../firms/firms';
import {link} from '../firms/link';
import {listPhrases, publishPhrases} from '../firms/phrases';
import {
  listTemplates,
  publishTemplate,
  withdrawTemplate,
} from '../firms/templates';
import {idParams, NO_CONTENT, route, type Routes} from '../http/route';

export const firmRoutes: Routes = (app, context) => {
  app.post(
    '/firm/link',
    route('bookkeeper', 'Link the business to the firm with this code', {
      body: linkSchema,
      response: {200: firmSchema},
    }),
    ({caller, body, ip}) => link(context, caller, body, ip),
  );

  app.get(
    '/firm',
    route('firmStaff', 'The firm and its invite code', {
      response: {200: ownFirmSchema},
    }),
    ({caller}) => ownFirm(context, linkedFirmOf(caller)),
  );

  app.post(
    '/firm/invite-code',
    route('firmStaff', 'Replace the invite code', {
      response: {200: ownFirmSchema},
    }),
    ({caller}) => changeInviteCode(context, linkedFirmOf(caller)),
  );

  app.get(
    '/firm/templates',
    route('signedIn', "The firm's published templates", {
      querystring: z.object({accountId: idSchema.or(z.literal('')).optional()}),
      response: {200: z.array(templateSchema)},
    }),
    ({caller, query}) => listTemplates(context, caller, query.accountId),
  );

  app.get(
    '/firm/phrases',
    route('signedIn', "The firm's phrases for its clients", {
      response: {200: firmPhrasesSchema},
    }),
    ({caller}) => listPhrases(context, caller),
  );

  app.put(
    '/firm/phrases',
    route('firmStaff', "Replace the firm's phrases", {
      body: phrasePublicationSchema,
      response: {200: firmPhrasesSchema},
    }),
    ({caller, body}) => publishPhrases(context, linkedFirmOf(caller), body),
  );

  app.put(
    '/templates',
    route('firmStaff', 'Publish a template, or its next version', {
      body: publicationSchema,
      response: {200: templateSchema},
    }),
    ({caller, body}) => publishTemplate(context, linkedFirmOf(caller), body),
  );

  app.delete(
    '/templates/:id',
    route('firmStaff', 'Withdraw a template', {
      params: idParams,
      querystring: z.object({version: z.coerce.number().int()}),
      response: NO_CONTENT,
    }),
    async ({caller, params, query}, reply) => {
      const firmId = linkedFirmOf(caller);
      await withdrawTemplate(context, firmId, params.id, query.version);
      reply.status(204);
    },
  );
};
