import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';

export function createOrderFunctions(getServices: GetServices): FunctionGroup {
  void getServices;
  return {};
}
