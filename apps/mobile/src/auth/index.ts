export { ACCOUNT_QUERY_KEY, AccountSync } from './AccountSync';
export * from './schemas';
export { useSignOut, useStartSession } from './sessionLifecycle';
