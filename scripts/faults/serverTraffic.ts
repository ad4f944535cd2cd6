import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  batchContentSchema,
  type ServerStatus,
  type Submission,
} from '@/domain/api/batch';
import {imageKeysOf} from '@/domain/api/batchRules';
import {splitMediaKey} from '@/domain/api/media';
import {allPages} from '@/domain/api/paging';
import {FirmApiError, type FirmApi} from '@/services/firmApi/firmApi';
import {apiAt} from '~/support/programs/serverProcess';
import {
  sampleBatch,
  sampleFile,
  sampleSlips,
  sha256Of,
} from '~/support/books/serverSamples';

interface Client {
  token: string;
  business: {id: string; name: string};
}

/**
 * Clients that send, and staff who decide, as the app does: a call is repeated
 * until it is answered and never after, so whatever is lost stays lost.
 */
export function createTraffic(anyAddress: () => string, staffToken: string) {
  const acknowledged = new Map<Submission, ServerStatus>();
  let stopped = false;
  let abandoned = false;

  async function persist(
    token: string,
    call: (api: FirmApi) => Promise<unknown>,
  ) {
    for (let repeated = false; !abandoned; repeated = true) {
      try {
        await call(apiAt(anyAddress(), token));
        return;
      } catch (error) {
        if (!(error instanceof FirmApiError)) {
          throw error;
        }
        if (repeated && error.code === 'api.alreadyDecided') {
          return;
        }
        if (error.status) {
          throw error;
        }
        await sleep(30);
      }
    }
  }

  async function send({token, business}: Client): Promise<void> {
    while (!stopped) {
      const file = sampleFile(business.id, 1_000_000);
      const slips = sampleSlips(300);
      slips[0].receipts = [file.receipt];
      await persist(token, api => api.uploadMedia(file));
      // Returned once and then sent again, so that slips are freed and held under fire.
      for (const status of ['returned', 'accepted'] as const) {
        const batch = sampleBatch(business, slips);
        await persist(token, api => api.submitBatch(batch));
        await persist(staffToken, api =>
          status === 'accepted'
            ? api.acceptBatch(batch.id)
            : api.returnBatch(batch.id, '再送してください'),
        );
        acknowledged.set(batch, status);
      }
    }
  }

  /** The server holds what it acknowledged, once and unchanged, and nothing else. */
  async function verify(): Promise<number> {
    const api = apiAt(anyAddress(), staffToken);
    const inbox = await allPages(api.inbox);
    assert.equal(inbox.length, acknowledged.size, 'batches in the inbox');
    for (const [batch, status] of acknowledged) {
      const stored = await api.batch(batch.id);
      assert.equal(stored.status, status);
      assert.equal(
        JSON.stringify(stored.slips),
        JSON.stringify(batchContentSchema.parse(batch).slips),
      );
      for (const key of imageKeysOf(batch.slips)) {
        const {bytes} = await api.media(key);
        assert.equal(sha256Of(bytes), splitMediaKey(key).sha256);
      }
    }
    return acknowledged.size;
  }

  return {
    send,
    verify,
    /** Lets each client finish what it has begun. */
    finish() {
      stopped = true;
    },
    abandon() {
      stopped = abandoned = true;
    },
  };
}
