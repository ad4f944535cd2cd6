import type {FastifyInstance, FastifySchema} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import * as z from 'zod';
import type {UserRole} from '@/domain/api/auth';
import {errorSchema} from '@/domain/api/errors';
import {idSchema} from '@/domain/id';
import {Refusal} from '@/domain/problem';
import {callerOf, type Caller} from '../auth/sessions';
import type {Context} from '../context';

export type Access = 'anyone' | 'signedIn' | UserRole;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

const typed = (app: FastifyInstance) => app.withTypeProvider<ZodTypeProvider>();
export type Routes = (app: ReturnType<typeof typed>, context: Context) => void;

export const idParams = z.object({id: idSchema});
export const NO_CONTENT = {204: z.undefined().describe('Done')};

/** A route's options: who may call it, and its entry in the OpenAPI file. */
export const route = <Schema extends FastifySchema & {response: object}>(
  access: Access,
  summary: string,
  schema: Schema,
) => ({
  config: {access},
  schema: {
    ...schema,
    summary,
    'x-access': access,
    security: access === 'anyone' ? [] : [{token: []}],
    response: {...schema.response, '4xx': errorSchema},
  } as Schema,
});

/** Runs before a body is read, so a stranger cannot make the server read a large one. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (request.is404) {
      throw new Refusal('api.notFound');
    }
    if (access === 'anyone') {
      return;
    }
    const [, token = ''] =
      /^Bearer +(.*)/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = await callerOf(context, token);
    if (access !== 'signedIn' && access !== request.caller.role) {
      throw new Refusal('api.wrongRole');
    }
  });
}
