export function PushSettingRow(): null {
  return null;
}
