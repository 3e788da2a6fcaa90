export function MaintenanceTasks(): null {
  return null;
}
