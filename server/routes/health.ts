import * as z from 'zod';
import {route, type Routes} from '../http/route';

export const healthRoutes: Routes = (app, {db}) => {
  app.get(
    '/health',
    {
      ...route('anyone', 'Whether the server and its database answer', {
        response: {200: z.object({status: z.literal('ok')})},
      }),
      logLevel: 'warn',
    },
    async () => {
      await db.selectFrom('firms').select('id').limit(1).execute();
      return {status: 'ok' as const};
    },
  );
};
