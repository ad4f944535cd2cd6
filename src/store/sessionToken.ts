import type {Keychain} from '@/services/device/types';
import type {StoredSession} from './sessionSlice';

type Holder = Pick<StoredSession, 'address' | 'profile'>;

/**
 * The keychain's one entry names the server and the login that the token is
 * for. The session is stored apart from it, and a crash between the two writes
 * must not send one server's token to another.
 */
export const holderOf = ({address, profile}: Holder): string =>
  `${address} ${profile?.userId} `;

export const keepToken = (keychain: Keychain, holder: Holder, token: string) =>
  keychain.set(holderOf(holder) + token);

export async function readToken(
  keychain: Keychain,
  holder: Holder,
): Promise<string | null> {
  const entry = await keychain.get();
  const prefix = holderOf(holder);
  return entry?.startsWith(prefix) ? entry.slice(prefix.length) : null;
}
