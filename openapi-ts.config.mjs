import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  // Recreating the directory makes a running Metro lose track of it.
  output: { path: 'lib/api/generated', clean: false },
  parser: { transforms: { readWrite: false } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Each account has its own client, so every call must name one.
    { name: '@hey-api/sdk', client: false, auth: false },
  ],
});
