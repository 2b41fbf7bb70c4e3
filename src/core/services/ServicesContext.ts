import { createContext, useContext, type Context } from 'react';
import type { AppServices } from './AppServices';

/** Returns the value of `context`, whose provider must be above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName} has no provider above this component`);
  }
  return value;
}

export const ServicesContext = createContext<AppServices | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
