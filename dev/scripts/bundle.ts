import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { findDevModules } from './findDevModules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function getHermescPath(): string {
  const binaryPath = HERMESC_BY_PLATFORM[process.platform];
  if (!binaryPath) throw new Error(`Unsupported platform ${process.platform}: use macOS or Linux`);
  return path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', binaryPath);
}

function assertNoDevModules(bundlePath: string): void {
  const sourceMapPath = `${bundlePath}.map`;
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devModules = findDevModules(sources, sourceMapPath, PROJECT_ROOT);
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${devModules.join(', ')}`);
  }
  console.log(
    `${path.relative(PROJECT_ROOT, bundlePath)}: ${sources.length} modules, none from dev/ or tests/`,
  );
}

function buildPhoneBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevModules(bundlePath);

  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  runCommand(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function buildFunctions(): void {
  runCommand('npm', ['run', 'build:functions']);
  assertNoDevModules(path.join(PROJECT_ROOT, 'functions/dist/index.js'));
}

buildPhoneBundle('android');
buildPhoneBundle('ios');
buildFunctions();
