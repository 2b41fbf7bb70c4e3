import { createDevServices } from '../../dev/functions/createDevServices';
import { firestore } from './backend';

/** The server's services, for calling a handler in the test's own process. */
export const services = createDevServices();

afterAll(() => firestore.terminate());
