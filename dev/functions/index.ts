import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../contracts/callable';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevServices } from './createDevServices';

setGlobalOptions({ region: FUNCTIONS_REGION });

export = createFunctions(createDevServices);
