import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {errorSchema} from '@/domain/api/errors';
import {TIMEOUT_MS} from '@/domain/api/limits';
import {problem, type Problem} from '@/domain/problem';
import {FirmApiError, type FirmApiOptions} from './firmApi';

export interface Call extends AxiosRequestConfig {
  signal?: AbortSignal;
  /** Sign-in and registration carry no token. */
  anonymous?: boolean;
  /** A file's transfer: any progress winds the timer back. */
  onProgress?: (fraction: number) => void;
}

export const bearer = (token: string | null): Record<string, string> =>
  token ? {Authorization: `Bearer ${token}`} : {};

/** A proxy or a stranger's server answers without our error body. */
function problemIn({status, data}: AxiosResponse): Problem {
  const body = errorSchema.safeParse(data);
  if (body.success && /^\w+\.\w+$/.test(body.data.code)) {
    return body.data;
  }
  if (status === 401) {
    return problem('api.signInNeeded');
  }
  if (status === 413) {
    return problem('api.tooLarge');
  }
  return status >= 500 || status === 408 || status === 429
    ? problem('api.serverError')
    : problem('api.notOurServer', {status});
}

/** A call for a file gets its refusal as bytes too. Those refusals are ASCII. */
function withJsonBody(response: AxiosResponse): AxiosResponse {
  if (response.config.responseType !== 'arraybuffer') {
    return response;
  }
  try {
    const bytes = new Uint8Array(response.data).subarray(0, 2000);
    return {...response, data: JSON.parse(String.fromCharCode(...bytes))};
  } catch {
    return response;
  }
}

/** The one axios instance: it adds the token, keeps time and words every failure. */
export function createTransport(options: FirmApiOptions) {
  const {address, token, onUnauthorized, timeoutMs = TIMEOUT_MS} = options;
  const http = axios.create({baseURL: address, maxRedirects: 0});

  http.interceptors.request.use(async config => {
    if (!(config as Call).anonymous) {
      config.headers.set(bearer(await token()));
    }
    return config;
  });

  http.interceptors.response.use(undefined, async error => {
    if (error instanceof FirmApiError) {
      throw error;
    }
    const response: AxiosResponse | undefined = error?.response;
    // A 2xx arrives here when its body was cut short.
    if (!response || response.status < 300) {
      throw new FirmApiError(problem('api.unreachable'));
    }
    if (
      response.status === 401 &&
      !(response.config as Call).anonymous &&
      // A late answer to an older token must not sign the new one out.
      response.config.headers.Authorization ===
        bearer(await token()).Authorization
    ) {
      onUnauthorized?.();
    }
    throw new FirmApiError(problemIn(withJsonBody(response)), response.status);
  });

  // axios's own `timeout` covers a whole upload on Android, and only silence in Node.
  return async function send({signal, onProgress, ...config}: Call) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(
      abort,
      timeoutMs,
    );
    const progressed =
      onProgress &&
      (({progress = 0}: {progress?: number}) => {
        if (timer !== undefined) {
          clearTimeout(timer);
          timer = setTimeout(abort, timeoutMs);
          onProgress(progress);
        }
      });
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      return await http.request({
        ...config,
        signal: controller.signal,
        [config.data ? 'onUploadProgress' : 'onDownloadProgress']: progressed,
      });
    } catch (error) {
      if (!controller.signal.aborted) {
        throw error;
      }
      throw new FirmApiError(
        problem(signal?.aborted ? 'api.cancelled' : 'api.timeout'),
      );
    } finally {
      clearTimeout(timer);
      timer = undefined;
      signal?.removeEventListener('abort', abort);
    }
  };
}
