import type {IncomingMessage} from 'node:http';
import * as z from 'zod';
import {refuse} from '@/domain/api/errors';
import {
  mediaKeySchema,
  mediaKeysSchema,
  storedMediaSchema,
} from '@/domain/api/media';
import {sizeProblem} from '@/domain/api/mediaRules';
import {route, type Routes} from '../http/route';
import {missingMedia, readMedia, storeMedia} from '../media/media';

const params = z.object({key: mediaKeySchema});

/** A refusal in mid-stream must leave the connection up, to carry the answer. */
const chunksOf = (request: IncomingMessage) =>
  request.iterator({destroyOnReturn: false});

const uploadRoute: Routes = (app, context) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    '/media/:key',
    route('bookkeeper', 'Upload a receipt file as the body, with its type', {
      params,
      response: {200: storedMediaSchema},
    }),
    ({caller, headers, params: {key}, raw}) => {
      refuse(sizeProblem(Number(headers['content-length'] ?? 0)));
      const [type] = (headers['content-type'] ?? '').split(';');
      const mime = type.trim().toLowerCase();
      return storeMedia(context, caller, {key, mime, body: chunksOf(raw)});
    },
  );
};

export const mediaRoutes: Routes = (app, context) => {
  app.register(async scope => uploadRoute(scope.withTypeProvider(), context));

  app.post(
    '/media/missing',
    route('bookkeeper', 'Which of these files have yet to be uploaded', {
      body: mediaKeysSchema,
      response: {200: mediaKeysSchema},
    }),
    async ({caller, body}) => ({
      keys: await missingMedia(context, caller.businessId ?? '', body.keys),
    }),
  );

  app.get(
    '/media/:key',
    route('signedIn', 'Download a receipt file', {
      params,
      response: {200: z.unknown().describe('The bytes, with their own type')},
    }),
    async ({caller, params: {key}}, reply) => {
      const {mime, bytes, stream} = await readMedia(context, caller, key);
      return reply
        .type(mime)
        .header('Content-Length', bytes)
        .header('Content-Disposition', 'attachment')
        .send(stream);
    },
  );
};
