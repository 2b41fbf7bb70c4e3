export function PushOffer(): null {
  return null;
}
