import type { Authenticator } from '../authenticator';

export function createNativeAuthenticator(): Authenticator {
  return {};
}
