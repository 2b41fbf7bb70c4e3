import { confirmCheckout, createCheckout } from '../../../contracts/checkout';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { confirmUserCheckout } from './confirmUserCheckout';
import { createUserCheckout } from './createUserCheckout';

export function createCheckoutFunctions(getServices: GetServices): FunctionGroup {
  return {
    createCheckout: createCallable(getServices, createCheckout, createUserCheckout),
    confirmCheckout: createCallable(getServices, confirmCheckout, confirmUserCheckout),
  };
}
