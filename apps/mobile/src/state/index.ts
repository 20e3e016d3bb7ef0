export * from './directory';
export { updatePreferences, usePreferences, type Preferences } from './preferences';
export { getSession, updateSession, type Account } from './sessionStore';
export { useDebouncedValue } from './useDebouncedValue';
export { useIsOnline } from './useIsOnline';
export { hasIncompleteProfile, useSession } from './useSession';
