import {isUtf8} from 'node:buffer';
import type {FastifyInstance} from 'fastify';
import {MAX_BODY_NODES} from '@/domain/api/limits';
import {Refusal} from '@/domain/problem';

/** Parsing 32 MiB of `[{},{},…]` would stall the server for seconds; counting takes none. */
function hasTooManyNodes(body: Buffer): boolean {
  let nodes = 0;
  for (const bracket of Buffer.from('{[')) {
    let at = body.indexOf(bracket);
    while (at >= 0 && ++nodes <= MAX_BODY_NODES) {
      at = body.indexOf(bracket, at + 1);
    }
  }
  return nodes > MAX_BODY_NODES;
}

const malformed = (detail: string) => new Refusal('api.malformed', {detail});

/** An empty body counts as none, since HTTP clients label a bare POST as JSON too. */
export function parseJsonWithinLimits(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    {parseAs: 'buffer'},
    (request, body, done) => {
      if (body.length === 0) {
        done(null);
      } else if (!isUtf8(body)) {
        done(malformed('body: not UTF-8'));
      } else if (hasTooManyNodes(body)) {
        done(malformed(`body: over ${MAX_BODY_NODES} objects and lists`));
      } else {
        void parse(request, body.toString(), done);
      }
    },
  );
}
