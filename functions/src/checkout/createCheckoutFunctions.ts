import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';

export function createCheckoutFunctions(getServices: GetServices): FunctionGroup {
  void getServices;
  return {};
}
