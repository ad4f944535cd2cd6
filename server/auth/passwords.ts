import {hash, verify} from '@node-rs/argon2';
import {randomToken} from './secrets';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a stored hash, so timing does not tell who has a login. */
  matches(stored: string | undefined, password: string): Promise<boolean>;
}

/** Argon2id, by default at OWASP's 19 MiB and two passes. */
export async function createPasswords(memoryCost = 19_456): Promise<Passwords> {
  const cost = {memoryCost, timeCost: 2, parallelism: 1};
  const decoy = await hash(randomToken(), cost);
  return {
    hash: password => hash(password, cost),
    matches: (stored, password) => verify(stored ?? decoy, password),
  };
}
