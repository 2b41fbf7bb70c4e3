export function AccountScreen(props: { pendingEditCount: number }): null {
  void props;
  return null;
}
