export function DeepLinkListener(): null {
  return null;
}
