import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {statusOf, type ErrorBody} from '@/domain/api/errors';
import {problem, Refusal, type Problem} from '@/domain/problem';

/** `api.slipAlreadySent` reads "Slip already sent (slipNumber: 3, …)". */
export function messageOf({code, values = {}}: Problem): string {
  const words = code.split('.')[1].replace(/[A-Z]/g, ' $&').toLowerCase();
  const facts = Object.entries(values).map(entry => entry.join(': '));
  const sentence = words[0].toUpperCase() + words.slice(1);
  return facts.length ? `${sentence} (${facts.join(', ')})` : sentence;
}

function problemFor(
  error: FastifyError | Refusal,
  request: FastifyRequest,
): Problem {
  if (error instanceof Refusal) {
    return problem(error.code, error.values);
  }
  if (error.statusCode === 413) {
    return problem('api.tooLarge', {limit: request.routeOptions.bodyLimit});
  }
  // A tablet that drops its connection in mid-upload is no fault of the server's.
  if ((error.statusCode ?? 500) < 500 || request.raw.errored) {
    return problem('api.malformed', {detail: error.message.slice(0, 200)});
  }
  // The stack alone: a database error's other fields can quote a row.
  request.log.error({code: error.code, stack: error.stack}, 'request failed');
  return problem('api.serverError');
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const found = problemFor(error, request);
  if (found.code === 'api.tooManyAttempts') {
    reply.header('Retry-After', Number(found.values?.minutes) * 60);
  }
  // A client reads no answer until it has sent its body. Hanging up on the rest
  // would look like a lost connection, and the app would try again for ever.
  reply.removeHeader('connection');
  request.raw.resume();
  const body: ErrorBody = {...found, message: messageOf(found)};
  reply.status(statusOf(found.code)).send(body);
}
