import type { Session } from '@/state/sessionStore';

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}

export function createSession(role: 'owner' | 'agent' = 'owner'): Session {
  return {
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1', expiresAt: Infinity },
    member: { id: createId(), role, displayName: 'Carolina Mejía' },
    workspace: { id: createId(), name: 'La Espiga', profileStep: 4, timezone: 'America/Bogota' },
  };
}
