import { expect, type APIRequestContext } from '@playwright/test';

export type ChatChannelKind = 'whatsapp' | 'instagram' | 'facebook' | 'telegram';

export interface ProviderAccount {
  kind: ChatChannelKind;
  id: string;
  name: string;
  token: string;
  businessAccountId: string;
  appSecret: string;
}

export interface CustomerMessage {
  /** Digits. On WhatsApp, the phone with its country code, or a user ID such as `CO.1`. */
  customerId: string;
  customerName: string;
  /** `text` by default. dev/providers/customer_message.py lists the types. */
  type?: string;
  text?: string;
  /** The message that is quoted, reacted to, edited or deleted. */
  targetId?: string;
  /** An ISO instant, such as 25 hours ago for a closed reply window. */
  sentAt?: string;
}

export interface RecordedMessage {
  id: string;
  customerId: string;
  type: string;
  text: string;
  file: { name: string; mimeType: string; url: string } | null;
}

export type FaultKind = 'rate_limit' | 'server_error' | 'timeout' | 'recipient_unavailable';

/** The path and body of the API request that connects `account` with a pasted token. */
export function buildConnectRequest({ kind, id, token, ...account }: ProviderAccount) {
  const metaFields = { accessToken: token, appSecret: account.appSecret };
  const bodies = {
    telegram: { botToken: token },
    whatsapp: { ...metaFields, phoneNumberId: id, businessAccountId: account.businessAccountId },
    facebook: metaFields,
    instagram: metaFields,
  };
  return { path: `/channels/${kind}`, body: bodies[kind] };
}

/** A client of the customer simulator's JSON API. */
export class Simulator {
  constructor(
    private readonly request: APIRequestContext,
    readonly url: string,
  ) {}

  private async callApi<Result>(path: string, data?: object, method = data ? 'POST' : 'GET') {
    const url = `${this.url}/simulator/accounts${path}`;
    const response = await this.request.fetch(url, { method, data });
    await expect(response).toBeOK();
    return (await response.json()) as Result;
  }

  createAccount(kind: ChatChannelKind, name = 'Dulce Hogar') {
    return this.callApi<ProviderAccount>('', { kind, name });
  }

  sendAsCustomer(account: Pick<ProviderAccount, 'id'>, message: CustomerMessage) {
    return this.callApi<RecordedMessage>(`/${account.id}/messages`, message);
  }

  /** The messages that the account's customers received, oldest first. */
  async listSentMessages(account: Pick<ProviderAccount, 'id'>) {
    const path = `/${account.id}/messages?direction=out`;
    return (await this.callApi<{ items: RecordedMessage[] }>(path)).items;
  }

  /** Makes the next send set the channel to `error`. Returns the account with a valid token. */
  revokeToken(account: Pick<ProviderAccount, 'id'>) {
    return this.callApi<ProviderAccount>(`/${account.id}/revoke`, {});
  }

  async addFault(account: Pick<ProviderAccount, 'id'>, kind: FaultKind, count = 1) {
    await this.callApi(`/${account.id}/faults`, { kind, count });
  }

  async reviewTemplate(account: Pick<ProviderAccount, 'id'>, name: string, status: string) {
    await this.callApi(`/${account.id}/templates/${name}/review`, { status });
  }
}
