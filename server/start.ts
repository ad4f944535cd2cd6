import type {AddressInfo} from 'node:net';
import {clearInterval, setInterval} from 'node:timers';
import type {FastifyInstance} from 'fastify';
import {openContext, type Context, type DataOptions} from './context';
import {createApp, type HttpOptions} from './http/app';

const HOUR_MS = 60 * 60_000;
/** How long a shutdown waits for requests in progress. */
const GRACE_MS = 8_000;

export interface ServerOptions extends DataOptions, HttpOptions {
  /** 0 takes a free one. */
  port: number;
  /** Loopback unless given. */
  host?: string;
}

export interface RunningServer {
  /** `http://127.0.0.1:8787` */
  address: string;
  /** For the functions of admin.ts. */
  context: Context;
  close(): Promise<void>;
}

async function sweep({db, media, now}: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', now()).execute();
  await db.deleteFrom('attempts').where('endsAt', '<', now()).execute();
  await media.sweep(now() - HOUR_MS);
}

/** Closing waits for the requests in progress, but not for connections that merely stay open. */
function drainOnClose(app: FastifyInstance): void {
  let inProgress = 0;
  app.server.on('request', (_request, response) => {
    inProgress++;
    response.once('close', () => inProgress--);
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    const watch = setInterval(() => {
      if (inProgress === 0 || Date.now() > deadline) {
        app.server.closeAllConnections();
      }
    }, 10);
    app.server.once('close', () => clearInterval(watch));
  });
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {port, host = '127.0.0.1'} = options;
  const context = await openContext(options);
  let app: FastifyInstance;
  try {
    app = createApp(context, options);
    drainOnClose(app);
    await sweep(context);
    await app.listen({port, host});
  } catch (error) {
    await context.db.destroy();
    throw error;
  }
  const sweeper = setInterval(
    () => sweep(context).catch(error => app.log.error(error.message)),
    HOUR_MS,
  );

  const bound = app.server.address() as AddressInfo;
  let closed: Promise<void> | undefined;
  return {
    address: `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`,
    context,
    close() {
      clearInterval(sweeper);
      return (closed ??= app.close().finally(() => context.db.destroy()));
    },
  };
}
