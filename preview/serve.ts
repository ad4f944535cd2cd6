import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import type {PreviewConfig} from './config';

export interface Page {
  address: string;
  close(): Promise<void>;
}

/** Serves the built page on loopback. Each port is its own origin, with its own storage. */
export async function servePreview(
  folder: string,
  port: number,
  config: PreviewConfig,
): Promise<Page> {
  const server = fastify({forceCloseConnections: true});
  server.get('/preview.json', (_request, reply) =>
    reply.header('cache-control', 'no-store').send(config),
  );
  await server.register(fastifyStatic, {root: folder});
  const address = await server.listen({host: '127.0.0.1', port});
  return {address, close: () => server.close()};
}
