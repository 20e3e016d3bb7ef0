export const PROVIDER_IDS = ['gmail', 'microsoft', 'yahoo', 'zoho', 'hostinger', 'other'] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

interface ProviderPreset {
  name: string;
  smtpHost: string;
  smtpPort: number;
  /** Matches the addresses that are certainly hosted by this provider. */
  addressPattern?: RegExp;
  /** Set where the provider refuses the account's own password. */
  appPasswordUrl?: string;
}

const PRESETS: Partial<Record<ProviderId, ProviderPreset>> = {
  gmail: {
    name: 'Gmail',
    smtpHost: 'smtp.gmail.com',
    smtpPort: 465,
    addressPattern: /@gmail\.com$/i,
    appPasswordUrl: 'https://myaccount.google.com/apppasswords',
  },
  microsoft: {
    name: 'Microsoft 365',
    smtpHost: 'smtp.office365.com',
    smtpPort: 587,
    addressPattern: /[@.](hotmail|outlook|onmicrosoft)\.(com|es)$/i,
  },
  yahoo: {
    name: 'Yahoo',
    smtpHost: 'smtp.mail.yahoo.com',
    smtpPort: 465,
    addressPattern: /@yahoo\.(com|es|com\.co)$/i,
    appPasswordUrl: 'https://login.yahoo.com/account/security',
  },
  zoho: {
    name: 'Zoho',
    smtpHost: 'smtp.zoho.com',
    smtpPort: 465,
    addressPattern: /@zohomail\.com$/i,
  },
  hostinger: { name: 'Hostinger', smtpHost: 'smtp.hostinger.com', smtpPort: 465 },
};

/** Returns undefined for `other`, whose server the user enters. */
export function getPreset(providerId: ProviderId): ProviderPreset | undefined {
  return PRESETS[providerId];
}

export function findProviderByAddress(address: string): ProviderId | undefined {
  return PROVIDER_IDS.find(id => PRESETS[id]?.addressPattern?.test(address.trim()));
}

export function findProviderByHost(smtpHost: string): ProviderId {
  return PROVIDER_IDS.find(id => PRESETS[id]?.smtpHost === smtpHost) ?? 'other';
}
