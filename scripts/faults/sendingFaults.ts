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

export interface Weather {
  /** What happens to this call, if anything. */
  faultFor(call: string): Fault | undefined;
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
export function withFaults(api: FirmApi, weather: Weather): FirmApi {
  async function attempt(name: string, call: () => Promise<unknown>) {
    const unheard = () => call().catch(() => {});
    switch (weather.faultFor(name)) {
      case 'requestLost':
        throw failure('api.unreachable');
      case 'replyLost':
        await unheard();
        throw failure('api.timeout');
      case 'arrivesLate':
        weather.delay(unheard);
        throw failure('api.timeout');
      case 'serverError':
        throw failure('api.serverError', 503);
      case 'refused':
        throw failure('api.tooLarge', 413);
      case 'unauthorized':
        await api.logout().catch(() => {});
        return call();
      case 'killedBefore':
        return weather.kill();
      case 'killedAfter':
        await unheard();
        return weather.kill();
      case 'serverRestarted':
        await unheard();
        await weather.restartServer();
        throw failure('api.unreachable');
      case 'userActs': {
        await weather.interrupt();
        const reply = await call();
        await weather.interrupt();
        return reply;
      }
      default:
        return call();
    }
  }
  return Object.fromEntries(
    Object.entries(api).map(([name, call]) => [
      name,
      (...args: unknown[]) => attempt(name, () => call(...args)),
    ]),
  ) as unknown as FirmApi;
}
