import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

// Checks the native configuration, and the bundles that `npm run export:native` wrote.

const OUTPUT_DIRECTORY = 'dist';
const INTERNET = 'android.permission.INTERNET';
const MAX_ASSET_BYTES = 3_000_000;

interface XmlElement {
  $: Record<string, string>;
}

interface NativeConfig {
  requestedPermissions: (string | undefined)[];
  removedPermissions: (string | undefined)[];
  androidApplication: XmlElement;
  iosEntitlements: Record<string, unknown>;
  iosInfoPlist: Record<string, unknown>;
}

function introspectConfig(variant: string): NativeConfig {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: variant },
  });
  const { android, ios } = JSON.parse(json)._internal.modResults;
  const permissions: XmlElement[] = android.manifest.manifest['uses-permission'];
  const isRemoved = ({ $ }: XmlElement): boolean => $['tools:node'] === 'remove';
  const getName = ({ $ }: XmlElement): string | undefined => $['android:name'];
  return {
    requestedPermissions: permissions.filter((permission) => !isRemoved(permission)).map(getName),
    removedPermissions: permissions.filter(isRemoved).map(getName),
    androidApplication: android.manifest.manifest.application[0],
    iosEntitlements: ios.entitlements,
    iosInfoPlist: ios.infoPlist,
  };
}

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

function getOutputSize(path: string): number {
  return statSync(`${OUTPUT_DIRECTORY}/${path}`).size;
}

const release = introspectConfig('');

// Gradle merges in the libraries' manifests, and expo-image's declares INTERNET. Absence from the
// app's manifest is therefore not enough: only tools:node="remove" keeps a permission out.
for (const permission of [
  INTERNET,
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
]) {
  void test(`the release manifest removes ${permission}`, () => {
    assert.ok(release.removedPermissions.includes(permission));
  });
}

void test('the development manifest has INTERNET', () => {
  assert.ok(introspectConfig('development').requestedPermissions.includes(INTERNET));
});

void test('android:allowBackup is false', () => {
  assert.equal(release.androidApplication.$['android:allowBackup'], 'false');
});

void test('iOS has no push entitlement', () => {
  assert.equal(release.iosEntitlements['aps-environment'], undefined);
});

void test('iOS asks only for the camera and the photo library', () => {
  const keys = Object.keys(release.iosInfoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];

  void test(`the ${platform} bundle has no module from dev/, test/, scripts/ or sql.js`, () => {
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
    assert.ok(
      sources.includes('/src/App.tsx'),
      'source paths must be relative to the project root',
    );
    assert.deepEqual(
      sources.filter((path) => /^\/(dev|test|scripts|node_modules\/sql\.js)\//.test(path)),
      [],
    );
  });

  void test(`the ${platform} assets total at most ${MAX_ASSET_BYTES} bytes`, (context) => {
    const assetBytes = [...new Set(assets.map(({ path }) => path))].reduce(
      (total, path) => total + getOutputSize(path),
      0,
    );
    context.diagnostic(`bytecode: ${getOutputSize(bundle)} bytes, assets: ${assetBytes} bytes`);
    assert.ok(assetBytes <= MAX_ASSET_BYTES);
  });
}
