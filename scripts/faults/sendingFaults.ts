import {problem} from '@/domain/problem';
import {FirmApiError, type FirmApi} from '@/services/firmApi/firmApi';

export const FAULTS = [
  'requestLost',
  'replyLost',
  'arrivesLate',
  'serverError',
  'unauthorized',
  'refused',
  'killedBefore',
  'killedAfter',
  'serverRestarted',
  'userActs',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface Network {
  /** What happens to this call, if anything. */
  faultFor(call: string, args: unknown[]): Fault | undefined;
  /** Ends the app's process, and throws. */
  kill(): never;
  /** Holds a request that the app has given up on, to deliver it later. */
  delay(request: () => Promise<unknown>): void;
  restartServer(): Promise<void>;
  /** The user or the firm does something while the call is on its way. */
  interrupt(): Promise<void>;
}

const failure = (code: string, status?: number) =>
  new FirmApiError(problem(code), status);

/** The real FirmApi, with a fault before or after some of its calls. */
export function withFaults(api: FirmApi, network: Network): FirmApi {
  async function attempt(
    name: string,
    args: unknown[],
    call: () => Promise<unknown>,
  ) {
    const unheard = () => call().catch(() => {});
    switch (network.faultFor(name, args)) {
      case 'requestLost':
        throw failure('api.unreachable');
      case 'replyLost':
        await unheard();
        throw failure('api.timeout');
      case 'arrivesLate':
        network.delay(unheard);
        throw failure('api.timeout');
      case 'serverError':
        throw failure('api.serverError', 503);
      case 'refused':
        throw failure('api.tooLarge', 413);
      case 'unauthorized':
        await api.logout().catch(() => {});
        return call();
      case 'killedBefore':
        return network.kill();
      case 'killedAfter':
        await unheard();
        return network.kill();
      case 'serverRestarted':
        await unheard();
        await network.restartServer();
        throw failure('api.unreachable');
      case 'userActs': {
        await network.interrupt();
        const reply = await call();
        await network.interrupt();
        return reply;
      }
      default:
        return call();
    }
  }
  return Object.fromEntries(
    Object.entries(api).map(([name, call]) => [
      name,
      (...args: unknown[]) => attempt(name, args, () => call(...args)),
    ]),
  ) as unknown as FirmApi;
}
