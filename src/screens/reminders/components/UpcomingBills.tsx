export function UpcomingBills(): null {
  return null;
}
