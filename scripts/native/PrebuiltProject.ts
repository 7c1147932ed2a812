import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const API_HOST = 'api.formcue.example';

interface ExpoModules {
  [packageName: string]: { path: string };
}

interface ReactNativeConfig {
  dependencies: Record<string, { root: string }>;
}

/** A failure lists the missing items. */
export function assertIncludesAll(actual: string | string[], expectedItems: string[]): void {
  assert.deepEqual(
    expectedItems.filter((item) => !actual.includes(item)),
    [],
  );
}

/** A temporary copy of the repository for `expo prebuild` to write into. */
export class PrebuiltProject {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'formcue-prebuild-'));
  /** The directory of every autolinked Expo module and React Native library, by its name. */
  linkedPackages = { ios: new Map<string, string>(), android: new Map<string, string>() };

  /** The copy leaves out what Git ignores, such as a developer's Firebase files. */
  constructor() {
    process.once('exit', () => rmSync(this.directory, { recursive: true }));
    const listing = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']);
    for (const filePath of listing.toString().split('\0').filter(existsSync))
      cpSync(filePath, this.resolvePath(filePath));
    symlinkSync(path.resolve('node_modules'), this.resolvePath('node_modules'));
  }

  runPrebuild(extraFiles: Record<string, string> = {}): void {
    for (const [filePath, contents] of Object.entries(extraFiles)) {
      mkdirSync(path.dirname(this.resolvePath(filePath)), { recursive: true });
      writeFileSync(this.resolvePath(filePath), contents);
    }
    this.runTool('expo', ['prebuild', '--no-install', '--clean']);
    this.linkedPackages = {
      ios: this.findLinkedPackages('ios'),
      android: this.findLinkedPackages('android'),
    };
  }

  resolvePath(filePath: string): string {
    return path.resolve(this.directory, filePath);
  }

  readText(filePath: string): string {
    return readFileSync(this.resolvePath(filePath), 'utf8');
  }

  private findLinkedPackages(platform: 'ios' | 'android'): Map<string, string> {
    const runAutolinking = <Result>(command: string, platformName: string): Result =>
      JSON.parse(this.runTool('expo-modules-autolinking', [command, '--json', '--platform', platformName]));
    const expoModules = runAutolinking<ExpoModules>('search', platform === 'ios' ? 'apple' : platform);
    const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
    return new Map([
      ...Object.entries(expoModules).map(([name, module]) => [name, module.path] as const),
      ...Object.entries(dependencies).map(([name, library]) => [name, library.root] as const),
    ]);
  }

  private runTool(name: string, toolArguments: string[]): string {
    return execFileSync(this.resolvePath(`node_modules/.bin/${name}`), toolArguments, {
      cwd: this.directory,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
        APPLE_TEAM_ID: 'ABCDE12345',
      },
    });
  }
}
