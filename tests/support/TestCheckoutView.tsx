export function TestCheckoutView() {
  return null;
}
