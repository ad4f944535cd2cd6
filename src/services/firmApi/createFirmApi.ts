import * as z from 'zod';
import {profileSchema, sessionSchema} from '@/domain/api/auth';
import {
  batchDetailSchema,
  batchSummarySchema,
  cancellationSchema,
  sentBatchSchema,
} from '@/domain/api/batch';
import {
  clientAccountSchema,
  clientSchema,
  firmSchema,
  newPasswordSchema,
  ownFirmSchema,
} from '@/domain/api/firm';
import {MAX_KEYS_ASKED} from '@/domain/api/limits';
import {mediaKey, mediaKeysSchema, storedMediaSchema} from '@/domain/api/media';
import {MEDIA_TYPES} from '@/domain/api/mediaRules';
import {pageSchema} from '@/domain/api/paging';
import {API_VERSION, versionSchema} from '@/domain/api/version';
import {firmPhrasesSchema} from '@/domain/guided/firmPhrases';
import {templateSchema} from '@/domain/guided/template';
import {exportPlanSchema} from '@/domain/journalExport/plan';
import {problem} from '@/domain/problem';
import {resendSchema} from '@/domain/review/resend';
import {FirmApiError, type FirmApi, type FirmApiOptions} from './firmApi';
import {bearer, createTransport, type Call} from './transport';

const nothing = z.literal('').transform(() => undefined);
const summaries = pageSchema(batchSummarySchema);
const part = encodeURIComponent;

const notOurServer = (status: number) =>
  new FirmApiError(problem('api.notOurServer', {status}), status);

/** axios takes an ArrayBuffer everywhere, but not a view of one. */
const sendable = (body: unknown) =>
  ArrayBuffer.isView(body)
    ? body.buffer.slice(body.byteOffset, body.byteOffset + body.byteLength)
    : body;

export function createFirmApi(options: FirmApiOptions): FirmApi {
  const send = createTransport(options);

  /** A Wi-Fi portal answers 200 to anything, so only a reply of the right shape counts. */
  async function call<Reply>(schema: z.ZodType<Reply>, config: Call) {
    const {data, status} = await send(config);
    const reply = schema.safeParse(data);
    if (!reply.success) {
      throw notOurServer(status);
    }
    return reply.data;
  }
  const get = <Reply>(schema: z.ZodType<Reply>, url: string, params?: object) =>
    call(schema, {url, params});
  const post = <Reply>(schema: z.ZodType<Reply>, url: string, data = {}) =>
    call(schema, {method: 'post', url, data});
  const signIn = (url: string, data: object) =>
    call(sessionSchema, {method: 'post', url, data, anonymous: true});

  /** Asked before the call, since a first-version server takes what it does not know and drops it. */
  async function onCurrentServer<Reply>(calling: () => Promise<Reply>) {
    const {apiVersion} = await get(versionSchema, '/version').catch(error => {
      if (error.code !== 'api.notFound') {
        throw error;
      }
      return {apiVersion: 1};
    });
    if (apiVersion < API_VERSION) {
      throw new FirmApiError(problem('api.serverOutdated'), 400);
    }
    return calling();
  }

  return {
    checkVersion: () => onCurrentServer(async () => {}),
    login: ({email, password}) => signIn('/auth/login', {email, password}),
    register: ({email, password, inviteCode, businessId}) =>
      signIn('/auth/register', {email, password, inviteCode, businessId}),
    logout: () => post(nothing, '/auth/logout'),
    profile: () => get(profileSchema, '/auth/profile'),
    changePassword: change => post(nothing, '/auth/password', change),
    templates: accountId =>
      get(z.array(templateSchema), '/firm/templates', {accountId}),
    firmPhrases: () => get(firmPhrasesSchema, '/firm/phrases'),
    batch: id => get(batchDetailSchema, `/batches/${part(id)}`),
    async media(key, signal) {
      const {data, headers, status} = await send({
        url: `/media/${part(key)}`,
        responseType: 'arraybuffer',
        onProgress: () => {},
        signal,
      });
      const mime = `${headers['content-type']}`;
      if (!MEDIA_TYPES[mime]) {
        throw notOurServer(status);
      }
      return {bytes: new Uint8Array(data), mime};
    },
    mediaSource: async key => ({
      uri: `${options.address}/media/${part(key)}`,
      headers: bearer(await options.token()),
    }),

    link: link => post(firmSchema, '/firm/link', link),
    async missingMedia(keys) {
      const missing: string[] = [];
      for (let at = 0; at < keys.length; at += MAX_KEYS_ASKED) {
        const reply = await post(mediaKeysSchema, '/media/missing', {
          keys: keys.slice(at, at + MAX_KEYS_ASKED),
        });
        missing.push(...reply.keys);
      }
      return missing;
    },
    uploadMedia: ({businessId, sha256, mime, body, onProgress, signal}) =>
      call(storedMediaSchema, {
        method: 'put',
        url: `/media/${part(mediaKey(businessId, sha256))}`,
        headers: {'Content-Type': mime},
        data: sendable(body),
        // Left to itself, axios would send a `{uri}` as JSON text, not the file.
        transformRequest: data => data,
        onProgress: onProgress ?? (() => {}),
        signal,
      }),
    submitBatch: batch =>
      onCurrentServer(() => post(batchSummarySchema, '/batches', batch)),
    restoreReturn: (id, notes) =>
      onCurrentServer(() =>
        post(batchSummarySchema, `/batches/${part(id)}/restore-return`, notes),
      ),
    cancelBatch: async id =>
      (await post(cancellationSchema, `/batches/${part(id)}/cancel`)).batch,
    batches: query => get(summaries, '/batches', query),
    sentBatches: query =>
      onCurrentServer(() =>
        get(pageSchema(sentBatchSchema), '/batches/sent', query),
      ),

    firm: () => get(ownFirmSchema, '/firm'),
    changeInviteCode: () => post(ownFirmSchema, '/firm/invite-code'),
    clients: query => get(pageSchema(clientSchema), '/clients', query),
    unlinkedClients: query =>
      onCurrentServer(() =>
        get(pageSchema(clientSchema), '/clients/unlinked', query),
      ),
    clientAccounts: query =>
      get(pageSchema(clientAccountSchema), '/clients/accounts', query),
    resetClientPassword: async id =>
      (await post(newPasswordSchema, `/clients/${part(id)}/password`)).password,
    unlinkClient: id =>
      call(nothing, {method: 'delete', url: `/clients/${part(id)}`}),
    publishTemplate: data =>
      onCurrentServer(() =>
        call(templateSchema, {method: 'put', url: '/templates', data}),
      ),
    publishPhrases: data =>
      onCurrentServer(() =>
        call(firmPhrasesSchema, {method: 'put', url: '/firm/phrases', data}),
      ),
    withdrawTemplate: (id, version) =>
      call(nothing, {
        method: 'delete',
        url: `/templates/${part(id)}`,
        params: {version},
      }),
    inbox: query => get(summaries, '/batches/inbox', query),
    resend: id =>
      onCurrentServer(() => get(resendSchema, `/batches/${part(id)}/resend`)),
    acceptBatch: id => post(batchSummarySchema, `/batches/${part(id)}/accept`),
    returnBatch(id, note, slipNotes) {
      const url = `/batches/${part(id)}/return`;
      const giveBack = () => post(batchSummarySchema, url, {note, slipNotes});
      return slipNotes?.length ? onCurrentServer(giveBack) : giveBack();
    },
    exportPlan: id =>
      onCurrentServer(() =>
        get(exportPlanSchema, `/clients/${part(id)}/export`),
      ),
    setExportName: (id, data) =>
      call(nothing, {
        method: 'put',
        url: `/clients/${part(id)}/export/names`,
        data,
      }),
    markExported: (id, mark) =>
      post(nothing, `/clients/${part(id)}/export/marks`, mark),
  };
}
