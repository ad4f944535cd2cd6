import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {Refusal} from '@/domain/problem';

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

/** The path of the first field that was sent and that parsing left out. */
function firstDropped(sent: Fields, kept: Fields): string | undefined {
  for (const name in sent) {
    if (!Object.hasOwn(kept, name)) {
      return name;
    }
    const value = sent[name];
    const below = hasFields(value) && firstDropped(value, kept[name] as Fields);
    if (below) {
      return `${name}.${below}`;
    }
  }
  return undefined;
}

/** A caller may send back what it read: the fields that the server itself sets are no loss. */
function isAnswerField({routeOptions}: FastifyRequest, name: string): boolean {
  const answer = (routeOptions.schema?.response as Fields | undefined)?.[200];
  return answer instanceof z.ZodObject && Object.hasOwn(answer.shape, name);
}

/** A field that this server does not know comes from a newer app, which must hear that it was not kept. */
export function refuseUnknownFields(app: FastifyInstance): void {
  const sentBodies = new WeakMap<FastifyRequest, Fields>();
  app.addHook('preValidation', async request => {
    if (hasFields(request.body)) {
      sentBodies.set(request, request.body);
    }
  });
  app.addHook('preHandler', async request => {
    const sent = sentBodies.get(request);
    const kept = request.body as Fields;
    if (sent && sent !== kept) {
      const given = Object.entries(sent).filter(
        ([name]) => Object.hasOwn(kept, name) || !isAnswerField(request, name),
      );
      const field = firstDropped(Object.fromEntries(given), kept);
      if (field) {
        throw new Refusal('api.serverOutdated', {field: field.slice(0, 200)});
      }
    }
  });
}
