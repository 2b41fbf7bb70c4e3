import { requestCode, verifyCode } from '../../../contracts/auth';
import { createPublicCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { ensureUser } from './ensureUser';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

export function createAuthFunctions(getServices: GetServices): FunctionGroup {
  return {
    requestCode: createPublicCallable(
      getServices,
      requestCode,
      async (services, ipAddress, { email }) => {
        await sendSignInCode(services, ipAddress, email);
        return {};
      },
    ),
    verifyCode: createPublicCallable(
      getServices,
      verifyCode,
      async (services, _ipAddress, { email, code }) => {
        await redeemSignInCode(services, email, code);
        const userId = await ensureUser(services, email);
        return { customToken: await services.auth.createCustomToken(userId) };
      },
    ),
  };
}
