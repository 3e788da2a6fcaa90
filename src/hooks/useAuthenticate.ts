import type { AuthenticationResult } from '../adapters/authenticator';
import { createRequiredContext } from '../utils/createRequiredContext';

/** Shows the system prompt, or joins the one that is already open. */
export type Authenticate = (message: string) => Promise<AuthenticationResult>;

export const [AuthenticateContext, useAuthenticate] =
  createRequiredContext<Authenticate>('AuthenticateContext');
