import type {FastifySchemaCompiler} from 'fastify';
import * as z from 'zod';
import {Refusal} from '@/domain/problem';

// Without this, zod lists every fault of a junk body, which takes seconds and gigabytes.
const FIRST_FAULT = {abortEarly: true} as z.core.ParseContext<z.core.$ZodIssue>;

/** A tax category that this server lacks is a new rate, which an upgrade brings. */
const isNewTaxCategory = ({path}: z.core.$ZodIssue, data: unknown): boolean =>
  ['taxCategory', 'defaultTax'].includes(String(path.at(-1))) &&
  typeof path.reduce<unknown>((at, name) => Object(at)[name], data) ===
    'string';

/** Refuses with the path of the first fault: `body.slips.3.date: Invalid ISO date`. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> = route => {
  const schema = z.compile(route.schema);
  return data => {
    const result = schema.safeParse(data, FIRST_FAULT);
    if (result.success) {
      return {value: result.data};
    }
    const [issue] = result.error.issues;
    const {path, message} = issue;
    if (isNewTaxCategory(issue, data)) {
      const field = path.join('.');
      return {error: new Refusal('api.serverOutdated', {field})};
    }
    const detail = `${[route.httpPart, ...path].join('.')}: ${message}`;
    return {error: new Refusal('api.malformed', {detail})};
  };
};
