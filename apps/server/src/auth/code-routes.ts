import { emailAddress } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { perNetwork } from '../http/rate-limit';
import { inLanguage } from '../i18n/languages';
import { logError } from '../log';
import type { Mail } from '../mail/mailer';
import { codeMail } from '../mail/messages';
import { formerAccountId } from '../recovery/former-account';
import type { Services } from '../services';
import { admissionOf, spendLink } from './admission';
import { randomCode, storeCode, spendCode } from './codes';
import { deviceOf } from './device';
import { device, signedIn } from './schemas';
import { startSession } from './sessions';
import { accountFor } from './users';

const asking = z.object({
  email: emailAddress,
  invite: z
    .string()
    .max(100)
    .default('')
    .describe("An invite link's secret, which may admit an address that SIGNUP does not"),
});

export function codeRoutes(app: Api, services: Services): void {
  const send = (mail: Mail) =>
    services.mailer.send(mail).then(
      () => true,
      (error: Error) => {
        logError('A sign-in code could not be mailed. Check SMTP_URL.', error);
        return false;
      },
    );

  app.post(
    '/auth/code',
    {
      config: { public: true, rateLimit: perNetwork(200) },
      schema: {
        summary: 'Send a sign-in code',
        body: asking,
        response: { 202: z.object({}) },
      },
    },
    async ({ body: { email, invite }, headers }, reply) => {
      const code = (await admissionOf(services, email, invite)) === 'refused' ? null : randomCode();
      await storeCode(services, email, code);
      const sending = code === null ? undefined : send(codeMail(inLanguage(headers['accept-language']), email, code));
      // With a list, waiting for the mail server would show who is on it.
      if (services.settings.signup === 'open' && !(await sending)) {
        throw new HttpError(503, 'mail_unavailable', "The code could not be mailed. The server's log has the cause.");
      }
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { public: true, rateLimit: perNetwork(600) },
      schema: {
        summary: 'Sign in with a code',
        body: asking.extend({
          code: z.string().trim().max(100),
          device,
          formerToken: z
            .string()
            .max(1000)
            .optional()
            .describe("The device's last token for this address, in case a restore has lost the account"),
        }),
        response: { 200: signedIn },
      },
    },
    async (request) => {
      const { email, code, invite } = request.body;
      // Asked again, since the invite may have been withdrawn.
      const admission = await admissionOf(services, email, invite);
      if (!(await spendCode(services, email, code)) || admission === 'refused') {
        throw new HttpError(400, 'wrong_code', 'The code is wrong or no longer valid. Check it, or ask for a new one.');
      }
      const account = await accountFor(services, email, await formerAccountId(services, request.body.formerToken));
      if (admission === 'link') await spendLink(services, invite, account);
      return startSession(services, account, deviceOf(request));
    },
  );
}
