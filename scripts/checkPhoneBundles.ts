/** Runs the steps of a phone release build that need only Node, and checks their output. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve, sep } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type PhonePlatform = (typeof PLATFORMS)[number];

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  project: Record<PhonePlatform, object | null>;
  dependencies: Partial<
    Record<string, { platforms: Record<PhonePlatform, object | null> }>
  >;
}

const PROJECT_ROOT = join(__dirname, '..');
const NODE_MODULES = join(PROJECT_ROOT, 'node_modules');
const REACT_NATIVE_CLI = join(NODE_MODULES, 'react-native/cli.js');
const CODEGEN_SCRIPT = join(
  NODE_MODULES,
  'react-native/scripts/generate-codegen-artifacts.js',
);
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
// The Babel plugin assigns a numeric hash to each worklet; library code only reads the property.
const WORKLET_PATTERN = /__workletHash\s*=\s*\d{4,}/;
const BYTES_PER_MEGABYTE = 1_000_000;
const TARGET_BYTECODE_MEGABYTES = 4.5;

/** Returns stdout. A non-zero exit code throws an error that includes stderr. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readManifest(packageDirectory: string): PackageManifest {
  return readJson(join(packageDirectory, 'package.json'));
}

function listNativeDependencies(): string[] {
  return Object.keys(readManifest(PROJECT_ROOT).dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(join(NODE_MODULES, name)).some(entry =>
        entry.endsWith('.podspec'),
      ),
  );
}

function checkAutolinking(nativeDependencies: string[]): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  for (const platform of PLATFORMS) {
    assert(
      config.project[platform],
      `Autolinking found no ${platform} project.`,
    );
    const unlinkedNames = nativeDependencies.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(
      unlinkedNames.length === 0,
      `Not autolinked for ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(
    `Autolinking: ${nativeDependencies.length} libraries on both platforms`,
  );
}

function checkCodegen(nativeDependencies: string[]): void {
  const specNames = nativeDependencies.flatMap(
    name => readManifest(join(NODE_MODULES, name)).codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'dearfolk-codegen-'));
    try {
      runCommand(process.execPath, [
        CODEGEN_SCRIPT,
        `--path=${PROJECT_ROOT}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        // Otherwise React Native's own specs are written into node_modules.
        '--forceOutputPath',
      ]);
      const generatedPaths = readdirSync(outputDirectory, {
        recursive: true,
        encoding: 'utf8',
      });
      const missingNames = specNames.filter(
        name => !generatedPaths.some(path => path.includes(name)),
      );
      assert(
        missingNames.length === 0,
        `Codegen wrote no ${platform} files for: ${missingNames.join(', ')}`,
      );
    } finally {
      rmSync(outputDirectory, { recursive: true });
    }
  }
  console.log(`Codegen: ${specNames.length} specs on both platforms`);
}

/** Returns the bundle's path. Its source map has the same path plus `.map`. */
function buildBundle(platform: PhonePlatform): string {
  const outputDirectory = join(PROJECT_ROOT, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also pass unminified code to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function checkBundleContents(bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const sourcePaths = sources.map(source =>
    relative(PROJECT_ROOT, resolve(PROJECT_ROOT, source)),
  );
  // Guards the next check against a change in the source map's path format.
  assert(
    sourcePaths.includes('index.js'),
    `${bundlePath}.map does not list index.js.`,
  );

  const toolingPaths = sourcePaths.filter(path =>
    TOOLING_DIRECTORIES.includes(path.split(sep)[0]),
  );
  assert(
    toolingPaths.length === 0,
    `${bundlePath} contains development tooling: ${toolingPaths.join(', ')}`,
  );
  assert(
    WORKLET_PATTERN.test(readFileSync(bundlePath, 'utf8')),
    `${bundlePath} contains no worklets. babel.config.js must list react-native-worklets/plugin.`,
  );
}

/** Returns the bytecode's path. */
function compileBytecode(bundlePath: string): string {
  const hostBinary = HERMESC_BY_HOST[process.platform];
  assert(hostBinary, `hermes-compiler has no binary for ${process.platform}.`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(join(NODE_MODULES, 'hermes-compiler/hermesc', hostBinary), [
    '-emit-binary',
    '-O',
    '-w',
    // Moves debug information out of the bytecode, as Gradle's release build does.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function reportBytecodeSize(
  platform: PhonePlatform,
  bytecodePath: string,
): void {
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const comparison =
    megabytes <= TARGET_BYTECODE_MEGABYTES ? 'within' : 'above';
  console.log(
    `Bytecode for ${platform}: ${megabytes.toFixed(2)} MB,`,
    `${comparison} the ${TARGET_BYTECODE_MEGABYTES} MB target`,
  );
}

function checkPhoneBundles(): void {
  const nativeDependencies = listNativeDependencies();
  checkAutolinking(nativeDependencies);
  checkCodegen(nativeDependencies);

  for (const platform of PLATFORMS) {
    const bundlePath = buildBundle(platform);
    checkBundleContents(bundlePath);
    reportBytecodeSize(platform, compileBytecode(bundlePath));
  }
}

checkPhoneBundles();
