// Builds both phones' bundles and native configuration, which need no native SDK, and checks them.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import testLogins from './testLogins.json';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 7_000_000;
const ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
  'MODIFY_AUDIO_SETTINGS',
];

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  ios: {
    infoPlist: {
      UIBackgroundModes: string[];
      NSMicrophoneUsageDescription: string;
      RCTAsyncStorageExcludeFromBackup?: boolean;
    };
  };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: [{ service: ManifestElement[] }];
      };
    };
  };
}

function checkNativeConfig(): void {
  const output = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
  const config = JSON.parse(output) as { _internal: { modResults: IntrospectedConfig } };
  const { ios, android } = config._internal.modResults;
  assert.ok(ios.infoPlist.UIBackgroundModes.includes('audio'), 'iOS lacks the audio mode.');
  assert.match(ios.infoPlist.NSMicrophoneUsageDescription, /walkthrough/);
  // A backup that holds the sync cursor without the job index would restore an empty job list.
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false, 'iOS backups lack the jobs.');

  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  for (const name of ANDROID_PERMISSIONS) {
    assert.ok(permissions.includes(`android.permission.${name}`), `Android lacks ${name}.`);
  }
  const serviceTypes = manifest.application[0].service.map(
    (element) => element.$['android:foregroundServiceType'],
  );
  assert.ok(serviceTypes.includes('microphone'), 'Android lacks the microphone service.');
  console.log('Native configuration: background recording is enabled on iOS and Android.');
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(fileName, `${directory} holds no Hermes bytecode.`);
  const bundlePath = path.join(directory, fileName);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assert.ok(sourceMap.sources.includes('/App.tsx'), `The ${platform} source map lacks /App.tsx.`);
  const devSources = sourceMap.sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle imports from dev/.`);

  const bytecode = readFileSync(bundlePath);
  for (const { password } of testLogins) {
    assert.ok(!bytecode.includes(password), `The ${platform} bundle holds a test login.`);
  }

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/.`);
  assert.ok(size < MAX_BYTECODE_BYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES}.`);
}

checkNativeConfig();
execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});
checkBundle('ios');
checkBundle('android');
