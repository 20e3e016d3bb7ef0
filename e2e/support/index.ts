export { expect } from '@playwright/test';
export * from './accounts';
export * from './app';
export { findConversation } from './conversations';
export { API_URL, PROVIDERS_URL } from './environment';
export { test } from './fixtures';
export { captureScreen } from './screenshots';
