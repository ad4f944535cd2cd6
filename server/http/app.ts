import cors from '@fastify/cors';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import {MAX_BODY_BYTES} from '@/domain/api/limits';
import type {Context} from '../context';
import {reviewRoutes} from '../review/routes';
import {exportRoutes} from '../export/routes';
import {authRoutes} from '../routes/auth';
import {batchRoutes} from '../routes/batches';
import {clientRoutes} from '../routes/clients';
import {firmRoutes} from '../routes/firm';
import {healthRoutes} from '../routes/health';
import {mediaRoutes} from '../routes/media';
import {sendError} from './errors';
import {parseJsonWithinLimits} from './json';
import {guardRoutes} from './route';
import {refuseUnknownFields} from './unknownFields';
import {validatorCompiler} from './validation';

export interface HttpOptions {
  /** Where JSON log lines go. None by default. Headers and bodies are never logged. */
  log?: {level: string; stream?: {write(line: string): void}};
  /**
   * Addresses or CIDR ranges whose X-Forwarded-For is believed, separated by
   * commas, or `none`. By default loopback, where the documented proxy stands.
   */
  trustProxy?: string;
}

/** Nothing that this server sends may run as a page, or rest in a cache. */
const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

const ROUTES = [
  healthRoutes,
  authRoutes,
  firmRoutes,
  clientRoutes,
  batchRoutes,
  reviewRoutes,
  mediaRoutes,
  exportRoutes,
];

export function addRoutes(app: FastifyInstance, context: Context): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  for (const routes of ROUTES) {
    app.register(async scope => routes(scope.withTypeProvider(), context));
  }
}

export function createApp(
  context: Context,
  {log, trustProxy = 'loopback'}: HttpOptions = {},
): FastifyInstance {
  const app = Fastify({
    logger: log ?? false,
    trustProxy: trustProxy !== 'none' && trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: 60_000,
    requestTimeout: 30 * 60_000,
    routerOptions: {maxParamLength: 200},
    frameworkErrors: sendError,
  });
  parseJsonWithinLimits(app);
  refuseUnknownFields(app);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(HEADERS);
  });
  // Any origin is safe: a page gains nothing without a token, and there are no cookies.
  app.register(cors, {methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200});
  app.after(() => guardRoutes(app, context));
  addRoutes(app, context);
  return app;
}
