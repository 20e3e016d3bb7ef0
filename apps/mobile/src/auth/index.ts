export { AccountFields, EMAIL_INPUT_PROPS } from './AccountFields';
export { ACCOUNT_QUERY_KEY, AccountSync } from './AccountSync';
export * from './schemas';
export { useSignOut, useStartSession } from './sessionLifecycle';
