import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

/** The component for each route of a feature. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]: ComponentType<ScreenProps<Routes[Name]>>;
};
