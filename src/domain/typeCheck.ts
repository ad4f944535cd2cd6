import * as z from 'zod';

type Check = (value: unknown) => boolean;

const isText: Check = value => typeof value === 'string';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Most fields are text or absent, and are passed without a call. */
function objectCheck(shape: Record<string, z.core.$ZodType>): Check {
  const names = Object.keys(shape);
  const checks = names.map(name => checkOf(shape[name]));
  const optional = checks.map(check => check(undefined));
  const {length} = names;
  return value => {
    if (!isObject(value)) {
      return false;
    }
    for (let at = 0; at < length; at++) {
      const field = value[names[at]];
      if (field === undefined) {
        if (!optional[at]) {
          return false;
        }
      } else if (
        checks[at] === isText ? typeof field !== 'string' : !checks[at](field)
      ) {
        return false;
      }
    }
    return true;
  };
}

function checkOf(schema: z.core.$ZodType): Check {
  if (schema instanceof z.core.$ZodString) {
    return isText;
  }
  if (schema instanceof z.ZodNumber) {
    return schema.format === 'safeint' ? Number.isInteger : Number.isFinite;
  }
  if (schema instanceof z.ZodBoolean) {
    return value => typeof value === 'boolean';
  }
  if (schema instanceof z.ZodEnum) {
    const options = new Set<unknown>(schema.options);
    return value => options.has(value);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    const absent = schema instanceof z.ZodOptional ? undefined : null;
    const inner = checkOf(schema.unwrap());
    return value => value === absent || inner(value);
  }
  if (schema instanceof z.ZodArray) {
    const item = checkOf(schema.element);
    return value => Array.isArray(value) && value.every(item);
  }
  if (schema instanceof z.ZodRecord) {
    // JSON leaves out a key whose value is undefined.
    const item = checkOf(z.optional(schema.valueType));
    return value => isObject(value) && Object.values(value).every(item);
  }
  if (schema instanceof z.ZodObject) {
    return objectCheck(schema.shape);
  }
  return value => z.safeParse(schema, value).success;
}

/**
 * Tests for a schema's fields and their types, but not for its formats or
 * ranges, and copies nothing. Parsing thousands of values is too slow without a JIT.
 */
export const typeCheck = <Value>(schema: z.ZodType<Value>) =>
  checkOf(schema) as (value: unknown) => value is Value;
