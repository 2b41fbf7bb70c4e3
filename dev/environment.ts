import { FUNCTIONS_REGION } from '../contracts/callable';
import { DEV_PROJECT_ID, getDevPorts, getLoopbackUrl } from './addresses';

export const portOffset = Number(process.env.WEFTLINE_PORT_OFFSET ?? 0);
export const ports = getDevPorts(portOffset);

export const previewUrl = getLoopbackUrl(ports.preview);
export const consoleUrl = getLoopbackUrl(ports.console);
export const storeUrl = getLoopbackUrl(ports.store);
export const functionsUrl = `${getLoopbackUrl(ports.functions)}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
