import { randomUUID } from 'node:crypto';
import type { Invitation, SessionTokens, Workspace } from '@/api/generated';
import { API_URL } from './environment';

/** The password of the seeded members, and of every account that the tests create. */
export const PASSWORD = 'pandebono123';

/** Sends JSON and returns the JSON response. Throws unless the status is 2xx. */
export async function requestJson<Data>(
  method: string,
  url: string,
  body?: unknown,
  accessToken?: string,
): Promise<Data> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Data;
}

/** A signed-in member, for arranging and checking state through the API. */
export class TestAccount {
  constructor(readonly session: SessionTokens) {}

  get<Data>(path: string): Promise<Data> {
    return this.request('GET', path);
  }

  post<Data>(path: string, body?: unknown): Promise<Data> {
    return this.request('POST', path, body);
  }

  put<Data>(path: string, body: unknown): Promise<Data> {
    return this.request('PUT', path, body);
  }

  patch<Data>(path: string, body: unknown): Promise<Data> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.request('DELETE', path);
  }

  private request<Data>(method: string, path: string, body?: unknown): Promise<Data> {
    return requestJson(method, API_URL + path, body, this.session.accessToken);
  }
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

async function authenticate(path: string, body: object): Promise<TestAccount> {
  return new TestAccount(await requestJson('POST', API_URL + path, body));
}

export function logIn(email: string, password: string): Promise<TestAccount> {
  return authenticate('/auth/login', { email, password });
}

/** The owner of a new, empty workspace whose profile wizard is at its first step. */
export function signUp(): Promise<TestAccount> {
  return authenticate('/auth/signup', {
    email: createEmailAddress(),
    password: PASSWORD,
    displayName: 'Carolina Mejía',
    workspaceName: 'Panadería La Espiga',
  });
}

/** The owner of a new workspace with a finished profile wizard and no other data. */
export async function createOwner(): Promise<TestAccount> {
  const owner = await signUp();
  const workspace = await owner.patch<Workspace>('/workspaces/current', { profileStep: 4 });
  return new TestAccount({ ...owner.session, workspace });
}

/** A member of the bakery that dev/server seeds. Tests that change data use `createOwner`. */
export function logInToDemo(role: 'owner' | 'agent' = 'owner'): Promise<TestAccount> {
  return logIn(role === 'owner' ? 'camila@laespiga.example' : 'andres@laespiga.example', PASSWORD);
}

/** Invites and signs in an agent of the workspace of `owner`. */
export async function createAgent(
  owner: TestAccount,
  displayName = 'Mateo Gil',
): Promise<TestAccount> {
  const { code } = await owner.post<Invitation>('/invitations', {
    name: displayName,
    role: 'agent',
  });
  const email = createEmailAddress();
  return authenticate('/auth/join', { code, email, password: PASSWORD, displayName });
}
