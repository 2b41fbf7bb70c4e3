import { spawnSync } from 'node:child_process';
import { getDevPorts, METRO_PORT } from '../addresses';

/** Makes `127.0.0.1:port` on the Android device reach the same port on this computer. */
function reversePort(port: number): void {
  const { error, status, stderr } = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    encoding: 'utf8',
  });
  if (status === 0) return;
  console.error(
    error
      ? 'Cannot run adb: add the Android platform-tools directory to PATH.'
      : `adb reverse failed for port ${port}. Connect one device or start an emulator (${stderr.trim()}).`,
  );
  process.exit(1);
}

[METRO_PORT, ...Object.values(getDevPorts(0))].forEach(reversePort);
