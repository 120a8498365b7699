// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cliConfig from '../react-native.config.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const NON_PRODUCTION_PATH_PATTERN = /(^|[/\\])(dev|test)[/\\]|\.test\./;

const appDirectory = path.resolve(import.meta.dirname, '..');
const workspaceDirectory = path.resolve(appDirectory, '../..');
const modulesDirectory = path.join(workspaceDirectory, 'node_modules');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ebbkey-release-'));

try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    runCodegen(platform);
    const bundlePath = createBundle(platform);
    checkBundleSources(platform, bundlePath);
    compileBytecode(platform, bundlePath);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  const { dependencies } = readJson(path.join(appDirectory, 'package.json'));
  const nativeLibraries = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) throw new Error(`autolinking found no ${platform} project`);
    const expected = nativeLibraries.filter(
      (name) => cliConfig.dependencies[name]?.platforms[platform] !== null,
    );
    const unlinked = expected.filter((name) => !config.dependencies[name]?.platforms[platform]);
    if (unlinked.length > 0) {
      throw new Error(`not autolinked on ${platform}: ${unlinked.join(', ')}`);
    }
    console.log(`${platform}: ${expected.length} native libraries autolink`);
  }
}

function hasPodspec(packageName) {
  return readdirSync(path.join(modulesDirectory, packageName)).some((name) =>
    name.endsWith('.podspec'),
  );
}

function runCodegen(platform) {
  runReactNative('codegen', '--platform', platform, '--outputPath', outputDirectory);
  console.log(`${platform}: codegen succeeded`);
}

function createBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  );
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const projectSources = readJson(`${bundlePath}.map`)
    .sources.map((source) => path.relative(workspaceDirectory, source))
    .filter((source) => !source.includes('node_modules'));
  const forbidden = projectSources.filter((source) => NON_PRODUCTION_PATH_PATTERN.test(source));
  if (forbidden.length > 0) {
    throw new Error(`the ${platform} bundle contains dev or test modules: ${forbidden.join(', ')}`);
  }
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/ or test/`);
}

function compileBytecode(platform, bundlePath) {
  const compilerDirectory = path.join(modulesDirectory, 'hermes-compiler/hermesc');
  const compilerPath = path.join(
    compilerDirectory,
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
}

function runReactNative(...commandArguments) {
  const cliPath = path.join(modulesDirectory, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}

/** Returns the standard output. A non-zero exit code throws an error that includes it. */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, { cwd: appDirectory, encoding: 'utf8' });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
