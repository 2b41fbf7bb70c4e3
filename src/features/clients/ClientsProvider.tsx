import type { PropsWithChildren, ReactNode } from 'react';

export function ClientsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
