import * as z from 'zod';
import {MAX_KEYS_ASKED} from './limits';

/**
 * A key names its business and its bytes, so it can neither leave that
 * business's space nor come to stand for other bytes.
 */
export const mediaKey = (businessId: string, sha256: string): string =>
  `${businessId}_${sha256}`;

export function splitMediaKey(key: string) {
  const [businessId, sha256] = key.split('_');
  return {businessId, sha256};
}

export const mediaKeySchema = z
  .string()
  .regex(/^[0-9a-fA-F-]{36}_[0-9a-f]{64}$/, 'Expected BUSINESS-ID_SHA-256');

export const storedMediaSchema = z.object({
  key: mediaKeySchema,
  mime: z.string(),
  bytes: z.int(),
});
export type StoredMedia = z.infer<typeof storedMediaSchema>;

export const mediaKeysSchema = z.object({
  keys: z.array(mediaKeySchema).max(MAX_KEYS_ASKED),
});
