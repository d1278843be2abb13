import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: 'lib/api/generated',
  parser: { transforms: { readWrite: false } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Each account has its own client, so every call must name one.
    { name: '@hey-api/sdk', client: false, auth: false },
  ],
});
