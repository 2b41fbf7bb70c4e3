import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context, type BuildOptions } from 'esbuild';
import devConfig from '../../firebase.dev.json';
import esbuildOptions from '../../functions/esbuildOptions';
import { DEV_HOST, DEV_PROJECT_ID } from '../addresses';
import { portOffset, ports } from '../environment';
import { PROJECT_ROOT, STATE_DIRECTORY } from './paths';
import { SetupError } from './prerequisites';
import { addCleanup, startProcess } from './runScript';

export const EMULATOR_LOG_PATH = path.join(STATE_DIRECTORY, 'emulators.log');

/** The emulator starts a process for each concurrent invocation, so concurrency is bounded. */
const MAX_CONCURRENT_INVOCATIONS = 8;

async function buildFunctions(isWatching: boolean): Promise<void> {
  const builder = await context({
    ...(esbuildOptions as BuildOptions),
    absWorkingDir: path.join(PROJECT_ROOT, 'dev/functions'),
    entryPoints: ['index.ts'],
    outfile: 'dist/index.js',
  });
  addCleanup(() => builder.dispose());
  await builder.rebuild();
  if (isWatching) {
    await builder.watch();
  }
}

/** Adds this backend's ports to firebase.dev.json. The CLI needs the result in the project root. */
async function writeEmulatorConfig(): Promise<string> {
  const names = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ...Object.fromEntries(names.map(name => [name, { host: DEV_HOST, port: ports[name] }])),
    firestore: { host: DEV_HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    ui: { enabled: false },
    // Rules tests use projects of their own.
    singleProjectMode: false,
  };
  const configPath = path.join(PROJECT_ROOT, `.firebase.dev.${portOffset}.json`);
  await writeFile(configPath, JSON.stringify({ ...devConfig, emulators }));
  addCleanup(() => rm(configPath));
  return configPath;
}

/** A demo project needs no login, so the CLI gets settings that make no outside requests. */
async function createCliEnvironment(): Promise<NodeJS.ProcessEnv> {
  const settingsDirectory = path.join(STATE_DIRECTORY, 'configstore');
  await mkdir(settingsDirectory);
  const settings = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(path.join(settingsDirectory, 'firebase-tools.json'), JSON.stringify(settings));
  return {
    ...process.env,
    XDG_CONFIG_HOME: STATE_DIRECTORY,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    npm_config_offline: 'true',
    // In a run of minutes, Java's optimizing compiler costs more processor time than it saves.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_INVOCATIONS),
  };
}

export async function startEmulators(isWatching: boolean): Promise<void> {
  await buildFunctions(isWatching);
  const configPath = await writeEmulatorConfig();
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    {
      cwd: STATE_DIRECTORY,
      env: await createCliEnvironment(),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const log = createWriteStream(EMULATOR_LOG_PATH);
  const failure = new SetupError(`The Firebase emulators did not start. See ${EMULATOR_LOG_PATH}`);
  await new Promise<void>((resolve, reject) => {
    emulators.once('exit', () => reject(failure));
    createInterface(emulators.stdout as NodeJS.ReadableStream).on('line', line => {
      log.write(`${line}\n`);
      if (line.includes('Failed to load function definition')) {
        reject(failure);
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}
