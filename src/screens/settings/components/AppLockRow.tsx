export function AppLockRow(): null {
  return null;
}
