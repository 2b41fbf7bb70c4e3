/** The US states whose license registries the server can query. */
export const REGISTRY_STATES = ['TX', 'NY', 'CT'] as const;
export type RegistryState = (typeof REGISTRY_STATES)[number];

export function isRegistryState(state: string): state is RegistryState {
  return REGISTRY_STATES.some(registryState => registryState === state);
}

/** The form that is sent to a registry. Compare licenses between accounts in this form too. */
export function normalizeLicenseNumber(licenseNumber: string): string {
  return licenseNumber
    .replace(/[\s#]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toUpperCase();
}
