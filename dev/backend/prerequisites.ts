import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { DEV_HOST } from '../addresses';

/** A problem with the developer's setup. It is printed as one line, without a stack. */
export class SetupError extends Error {}

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable(['firebase'])) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools@14',
    );
  }
  if (!findExecutable(['java'])) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or newer.');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath) {
    throw new SetupError(
      'Chromium is not on PATH. Add it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, DEV_HOST);
    await once(server, 'listening').catch(() => {
      throw new SetupError(`Port ${port} (${name}) is busy. Stop the program that uses it.`);
    });
    await once(server.close(), 'close');
  }
}
