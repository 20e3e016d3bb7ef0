import { jwtDecode } from 'jwt-decode';
import {
  expireSession,
  getSession,
  updateSession,
  type Session,
  type Tokens,
} from '@/state/sessionStore';
import { ApiError } from './errors';
import type { SessionTokens } from './generated';
import { zSessionTokens } from './generated/zod.gen';
import { parseResponse, sendRequest } from './http';

const EXPIRY_MARGIN_MS = 30_000;

const pendingRefreshes = new Map<string, Promise<Tokens>>();

export function createTokens({ accessToken, refreshToken }: SessionTokens): Tokens {
  // The lifetime rather than `exp` itself, because the phone's clock may be wrong.
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  return { accessToken, refreshToken, expiresAt: Date.now() + (exp - iat) * 1000 };
}

function createAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function createSignedOutError(): ApiError {
  return new ApiError('unauthorized', 'The session that made this request has ended', 401);
}

export function requireSession(): Session {
  const session = getSession();
  if (!session) {
    throw createSignedOutError();
  }
  return session;
}

async function rotateTokens(refreshToken: string): Promise<Tokens> {
  const url = '/auth/refresh';
  const isCurrent = () => getSession()?.tokens.refreshToken === refreshToken;
  try {
    const body = await sendRequest({ method: 'POST', url, data: { refreshToken } });
    const tokens = createTokens(parseResponse(zSessionTokens, body, url));
    if (!isCurrent()) {
      throw createSignedOutError();
    }
    updateSession({ tokens });
    return tokens;
  } catch (error) {
    // Only a refusal ends the session. After a network failure the member stays signed in.
    if (isUnauthorized(error) && isCurrent()) {
      expireSession();
    }
    throw error;
  }
}

/**
 * Returns tokens newer than those of `staleSession`. Concurrent callers share one request, because
 * a refresh token works once.
 */
export async function refreshTokens(staleSession: Session): Promise<Tokens> {
  const session = getSession();
  if (session?.member.id !== staleSession.member.id) {
    throw createSignedOutError();
  }
  const { accessToken, refreshToken } = session.tokens;
  if (accessToken !== staleSession.tokens.accessToken) {
    return session.tokens;
  }
  let refresh = pendingRefreshes.get(refreshToken);
  if (!refresh) {
    refresh = rotateTokens(refreshToken).finally(() => pendingRefreshes.delete(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
  }
  return refresh;
}

/** Calls `send` with the access token of `session` and, after a 401, once more with a newer one. */
export async function sendWithRefresh<Result>(
  session: Session,
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(createAuthorizationHeaders(session.tokens.accessToken));
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
    return send(createAuthorizationHeaders((await refreshTokens(session)).accessToken));
  }
}

/** The current session, with its access token refreshed if it is about to expire. */
export async function getFreshSession(): Promise<Session> {
  const session = requireSession();
  const isFresh = Date.now() < session.tokens.expiresAt - EXPIRY_MARGIN_MS;
  return isFresh ? session : { ...session, tokens: await refreshTokens(session) };
}
