import type { Core } from '../../core';
import { demoSignInRoutes } from './demo-sign-in';
import { deviceRoutes, type SignIn } from './devices';
import { emailCodeRoutes } from './email-codes';
import { meRoutes } from './me';
import { passkeyRoutes } from './passkeys';

export { SAMPLE_MAIL_DOMAIN } from './demo-sign-in';
export { DELETED_PLAYER, publicUserColumns, toMe } from './users';

export type Accounts = { signIn: SignIn };

export function accountsFeature(core: Core): Accounts {
  const signIn = deviceRoutes(core);
  emailCodeRoutes(core, signIn);
  passkeyRoutes(core, signIn);
  meRoutes(core);
  if (core.config.demo) demoSignInRoutes(core, signIn);
  return { signIn };
}
