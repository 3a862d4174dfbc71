import { i18n } from '@lingui/core';
import { expireSession, sessionLoaded, useSession, type Session } from './session';
import { unlessStalled } from './stall';

export class ApiError extends Error {
  /** 0 when no answer came: the server was unreachable, the time ran out or the caller gave up. */
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Options {
  timeoutMs?: number;
  signal?: AbortSignal;
}

function parseReply(status: number, text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    // A proxy's error page or a Wi-Fi portal: the server itself was not reached.
    throw new ApiError(0, 'unreachable', `The reply with status ${status} was not JSON.`);
  }
}

/** One call to a named server, with a token only if one is given. Rejects with `ApiError` alone. */
export async function request<T>(
  { serverUrl, token }: { serverUrl: string; token?: string },
  method: Method,
  path: string,
  body?: unknown,
  { timeoutMs = 8000, signal: outer }: Options = {},
): Promise<T> {
  async function exchange(signal: AbortSignal): Promise<T> {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        accept: 'application/json',
        'accept-language': i18n.locale,
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal,
    });
    const reply = parseReply(response.status, await response.text());
    if (response.ok) return reply as T;
    const { code = 'failed', message = `Status ${response.status}` } = (reply ?? {}) as Partial<ApiError>;
    throw new ApiError(response.status, code, message);
  }

  return unlessStalled(outer, exchange, timeoutMs).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new ApiError(0, 'unreachable', String(error));
  });
}

/**
 * One call as the signed-in user. A 401 marks the session as expired. Work that belongs to one account passes that
 * account's `session`, so that it can never go out under the next one's token.
 */
export async function api<T>(
  method: Method,
  path: string,
  body?: unknown,
  options: Options & { session?: Session } = {},
): Promise<T> {
  if (!useSession.getState()) await sessionLoaded;
  const session = options.session ?? useSession.getState();
  if (!session) throw new ApiError(401, 'signed_out', 'Nobody is signed in.');
  try {
    return await request<T>(session, method, path, body, options);
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) await expireSession(session.token);
    throw error;
  }
}
