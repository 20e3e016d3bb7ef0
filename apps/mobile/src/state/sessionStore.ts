import { z } from 'zod';
import { create } from 'zustand';
import { zMember, zWorkspace } from '@/api/generated/zod.gen';
import type { SecureStorage } from '@/native';

const STORAGE_KEY = 'session';

const sessionSchema = z.object({
  tokens: z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
    /** Milliseconds since the epoch, by this device's clock. */
    expiresAt: z.number(),
  }),
  member: zMember,
  workspace: zWorkspace,
});

export type Session = z.infer<typeof sessionSchema>;
export type Tokens = Session['tokens'];
export type Account = Pick<Session, 'member' | 'workspace'>;

interface SessionState {
  session: Session | null;
  /** True after the server refused the refresh token, until the next sign-in. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, hasExpired: false });
}

/** Replaces the member, the workspace or the tokens. Does nothing while signed out. */
export function updateSession(changes: Partial<Session>): void {
  const session = getSession();
  if (session) {
    useSessionStore.setState({ session: { ...session, ...changes } });
  }
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, hasExpired: true });
}

async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(STORAGE_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn('The stored session is unreadable; starting signed out', error);
    return null;
  }
}

/** Loads the stored session without contacting the server, so that the app starts offline. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  setSession(await readSession(secureStorage));
}

/** Writes each later change of the session, in order. Returns the unsubscribe function. */
export function persistSessionChanges(secureStorage: SecureStorage): () => void {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ session }) => {
    lastWrite = lastWrite
      .then(() =>
        session
          ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(session))
          : secureStorage.removeItem(STORAGE_KEY),
      )
      .catch(error => console.warn('The session could not be stored', error));
  });
}
