export function createFakeNotifications(_clock) {
  return {};
}
