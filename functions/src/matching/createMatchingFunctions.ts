import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';

export function createMatchingFunctions(getServices: GetServices): FunctionGroup {
  void getServices;
  return {};
}
