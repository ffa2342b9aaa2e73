import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { readTransportSettings } from '../../plugins/transportSettings';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PROJECT_FILES = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'src/constants',
];
// Absolute, because Expo takes a bare relative path for a GitHub repository.
const TEMPLATE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
const PINS = ['primary', 'backup'].map((key) => createHash('sha256').update(key).digest('base64'));
const PRODUCTION_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com:8443',
  API_PUBLIC_KEY_PINS: PINS.join(', '),
};

let projectDirectory;

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'demarc-prebuild-'));
  for (const name of PROJECT_FILES) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
});

afterAll(() => rm(projectDirectory, { recursive: true }));

function runExpo(commandArguments, settings) {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  });
}

/** Reads a generated XML file without the whitespace around its tags. */
async function readGeneratedXml(filePath) {
  return (await readFile(path.join(projectDirectory, filePath), 'utf8')).replace(/\s*([<>])\s*/g, '$1');
}

describe('a production prebuild', () => {
  let manifest, networkConfig, infoPlist;
  beforeAll(async () => {
    await runExpo(['prebuild', '--no-install', '--template', TEMPLATE_PATH], PRODUCTION_SETTINGS);
    manifest = await readGeneratedXml('android/app/src/main/AndroidManifest.xml');
    networkConfig = await readGeneratedXml('android/app/src/main/res/xml/network_security_config.xml');
    infoPlist = await readGeneratedXml('ios/Demarc/Info.plist');
  }, 180_000);

  it('pins both keys for the API host on Android', () => {
    const pinElements = PINS.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join('');

    expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
    expect(networkConfig).toContain(
      `<domain-config><domain includeSubdomains="false">api.example.com</domain><pin-set>${pinElements}</pin-set>`,
    );
  });

  it('pins both keys for the API host on iOS', () => {
    const identities = PINS.map((pin) => `<dict><key>SPKI-SHA256-BASE64</key><string>${pin}</string></dict>`);

    expect(infoPlist).toContain(
      `<key>NSPinnedDomains</key><dict><key>api.example.com</key><dict><key>NSPinnedLeafIdentities</key><array>${identities.join('')}</array>`,
    );
  });

  it('turns cleartext off', () => {
    expect(networkConfig).toContain('<base-config cleartextTrafficPermitted="false"/>');
    expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(infoPlist).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  it('turns Android backup off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it("applies expo-secure-store's rules to Android's device transfer", () => {
    expect(manifest).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  });

  it('excludes the iOS document directory from backups before React Native starts', async () => {
    const appDelegate = await readFile(path.join(projectDirectory, 'ios/Demarc/AppDelegate.swift'), 'utf8');

    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
    'has its own %s permission text',
    (permission) => {
      expect(infoPlist).toContain(`<key>NS${permission}UsageDescription</key><string>Demarc `);
    },
  );
});

it('fails an export that has no pins', async () => {
  const result = runExpo(['export'], { ...PRODUCTION_SETTINGS, API_PUBLIC_KEY_PINS: '' });

  await expect(result).rejects.toMatchObject({ stderr: expect.stringContaining('API_PUBLIC_KEY_PINS') });
});

it('configures a development build, under its own id, without an address or pins', async () => {
  const { stdout } = await runExpo(['config', '--json'], { APP_VARIANT: 'development' });

  expect(JSON.parse(stdout).android.package).toBe('com.demarc.app.dev');
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'https://192.0.2.1'],
  ['EXPO_PUBLIC_API_URL', 'https://[2001:db8::1]'],
  ['API_PUBLIC_KEY_PINS', undefined],
  ['API_PUBLIC_KEY_PINS', PINS[0]],
  ['API_PUBLIC_KEY_PINS', `${PINS[0]}, ${PINS[0]}`],
  ['API_PUBLIC_KEY_PINS', `${PINS[0]},sha256/${PINS[1]}`],
])('refuses %s=%s', (name, value) => {
  expect(() => readTransportSettings({ ...PRODUCTION_SETTINGS, [name]: value })).toThrow(name);
});
