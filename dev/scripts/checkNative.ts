// Runs the steps of a native release build that need no SDK: autolinking, codegen, Metro and Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e'];
const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type NativePlatform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Partial<Record<NativePlatform, object | null>>;
  dependencies: Record<
    string,
    { name: string; platforms: Record<NativePlatform, object | null> }
  >;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the standard output. A failure throws an error that contains both output streams. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(...args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

function reportFailure(message: string) {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const libraries = Object.values(config.dependencies);
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      reportFailure(`autolinking finds no ${platform} project`);
    }
    for (const library of libraries) {
      if (!library.platforms[platform]) {
        reportFailure(`${library.name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`autolinking: ${libraries.length} libraries`);
}

function runCodegen() {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  // `react-native codegen` lacks --forceOutputPath and writes into node_modules.
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    '--targetPlatform=all',
    `--outputPath=${path.resolve(outputPath)}`,
    '--forceOutputPath',
  ]);
  console.log(`codegen: ${outputPath}`);
}

/** Writes the release bundle and its source map. Hermes builds are not minified. */
function createBundle(platform: NativePlatform, bundlePath: string) {
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
}

function checkBundledModules(bundlePath: string) {
  const sourceMap: IndexSourceMap = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const prefixes = DEVELOPMENT_DIRECTORIES.map(
    directory => path.resolve(directory) + path.sep,
  );
  for (const source of sourceMap.sections.flatMap(({ map }) => map.sources)) {
    if (prefixes.some(prefix => source.startsWith(prefix))) {
      reportFailure(`${bundlePath} contains the development module ${source}`);
    }
  }
}

/** Compiles with the flags of React Native's Gradle plugin. */
function compileBundle(bundlePath: string, bytecodePath: string) {
  const executable = HERMES_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler does not support ${process.platform}`);
  }
  runCommand(`node_modules/hermes-compiler/hermesc/${executable}`, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function checkBytecodeSize(bytecodePath: string) {
  const byteCount = statSync(bytecodePath).size;
  const limit = formatMegabytes(MAX_BYTECODE_BYTES);
  console.log(`${bytecodePath}: ${formatMegabytes(byteCount)} of ${limit}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`${bytecodePath} exceeds ${limit}`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
runCodegen();
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  createBundle(platform, bundlePath);
  checkBundledModules(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  checkBytecodeSize(bytecodePath);
}
