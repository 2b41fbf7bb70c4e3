import path from 'node:path';
import { portOffset } from '../environment';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Logs and uploaded files of one backend. Emptied at each start. */
export const STATE_DIRECTORY = path.join(PROJECT_ROOT, '.cache', `backend-${portOffset}`);
