export function CheckoutRecovery(): null {
  return null;
}
