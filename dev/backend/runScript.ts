import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './paths';
import { SetupError } from './prerequisites';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Registers work to run, last first, when the script ends for any reason. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

function exitAfterCleanup(exitCode: number): Promise<never> {
  shutdown ??= (async () => {
    for (const cleanup of cleanups) {
      await cleanup();
    }
    process.exit(exitCode);
  })();
  return shutdown;
}

/** Starts a process in its own group. The script interrupts the group and waits for it on exit. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  const child = spawn(command, commandArguments, { cwd: PROJECT_ROOT, detached: true, ...options });
  addCleanup(async () => {
    if (child.pid && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGINT');
      await once(child, 'exit');
    }
  });
  return child;
}

/** Runs a program from node_modules to its end, and returns its exit code. */
export async function runTool(
  toolArguments: string[],
  output = process.stdout as NodeJS.WriteStream,
): Promise<number> {
  const child = startProcess('npx', toolArguments, { stdio: ['ignore', output, 'inherit'] });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}

/** Runs `main`, which returns the exit code. Ctrl-C, an error and a normal end all clean up. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitAfterCleanup(130));
  }
  function handleError(error: unknown): Promise<never> {
    console.error(error instanceof SetupError ? error.message : error);
    return exitAfterCleanup(1);
  }
  process.on('uncaughtException', handleError);
  main().then(exitAfterCleanup, handleError);
}
