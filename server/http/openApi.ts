import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import {profileSchema} from '@/domain/api/auth';
import {batchSummarySchema, sentSlipSchema} from '@/domain/api/batch';
import {errorSchema} from '@/domain/api/errors';
import {MEDIA_TYPES} from '@/domain/api/mediaRules';
import {daySchema} from '@/domain/calendar';
import {accountSchema, subAccountSchema} from '@/domain/chart/account';
import {templateSchema} from '@/domain/guided/template';
import {idSchema} from '@/domain/id';
import type {Context} from '../context';
import {addRoutes} from './app';

const NAMED = {
  Account: accountSchema,
  BatchSummary: batchSummarySchema,
  Day: daySchema,
  Error: errorSchema,
  Id: idSchema,
  Profile: profileSchema,
  Slip: sentSlipSchema,
  SubAccount: subAccountSchema,
  Template: templateSchema,
};

const FILE = Object.fromEntries(
  Object.keys(MEDIA_TYPES).map(type => [type, {}]),
);

/** The OpenAPI document, from the routes' own schemas. No handler runs, so none needs a context. */
export async function describeApi(): Promise<object> {
  const schemaRegistry = z.registry<{id?: string}>();
  for (const [id, schema] of Object.entries(NAMED)) {
    schemaRegistry.add(schema, {id});
  }
  const app = Fastify();
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Bookkeeping Voucher', version: '1'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: createJsonSchemaTransform({schemaRegistry}),
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
  addRoutes(app, {} as Context);
  await app.ready();
  const document = JSON.parse(JSON.stringify(app.swagger()));
  // Files are streamed past zod, so no schema describes them.
  const {put, get} = document.paths['/media/{key}'];
  put.requestBody = {required: true, content: FILE};
  get.responses[200].content = FILE;
  return document;
}
