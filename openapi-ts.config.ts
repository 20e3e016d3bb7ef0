import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'apps/mobile/src/api/generated',
  logs: { file: false, level: 'silent' },
  plugins: [
    '@hey-api/typescript',
    // Only named schemas: per-operation ones would be evaluated at every app start.
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});
