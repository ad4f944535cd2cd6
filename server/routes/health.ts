import * as z from 'zod';
import {API_VERSION, versionSchema} from '@/domain/api/version';
import {Refusal} from '@/domain/problem';
import {route, type Routes} from '../http/route';

export const healthRoutes: Routes = (app, {db, media}) => {
  app.get(
    '/health',
    {
      ...route('anyone', 'Whether the database answers and the disk has room', {
        response: {200: z.object({status: z.literal('ok')})},
      }),
      logLevel: 'warn',
    },
    async ({log}) => {
      await db.selectFrom('firms').select('id').limit(1).execute();
      await media.tryWriting().catch(({code}) => {
        log.error({code}, 'the data folder takes no writes');
        throw new Refusal('api.diskFull');
      });
      return {status: 'ok' as const};
    },
  );

  app.get(
    '/version',
    route('anyone', 'The version of the API that this server speaks', {
      response: {200: versionSchema},
    }),
    async () => ({apiVersion: API_VERSION}),
  );
};
