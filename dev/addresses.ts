export const DEV_PROJECT_ID = 'demo-weftline';
export const DEV_HOST = '127.0.0.1';
export const METRO_PORT = 8081;

const FIRST_PORT = 7400;
const PORT_NAMES = [
  'preview',
  'console',
  'store',
  'smtp',
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type DevPorts = Record<(typeof PORT_NAMES)[number], number>;

/** `portOffset` shifts every port, so that two backends can run side by side. */
export function getDevPorts(portOffset: number): DevPorts {
  const entries = PORT_NAMES.map((name, index) => [name, FIRST_PORT + portOffset + index]);
  return Object.fromEntries(entries) as DevPorts;
}

export function getLoopbackUrl(port: number): string {
  return `http://${DEV_HOST}:${port}`;
}
