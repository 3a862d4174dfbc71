import { CODE_MINUTES, emailAddress } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { perNetwork } from '../http/rate-limit';
import type { Mail } from '../mail/mailer';
import type { Services } from '../services';
import { mayEnter } from './admission';
import { randomCode, storeCode, useCode } from './codes';
import { deviceOf } from './device';
import { device, signedIn } from './schemas';
import { startSession } from './sessions';
import { accountFor } from './users';

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Team Gantt sign-in code`,
  text: `Your sign-in code is ${code}\n\nIt works once, within ${CODE_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
  consoleLine: `Sign-in code for ${to}: ${code}`,
});

export function codeRoutes(app: Api, services: Services): void {
  const send = (mail: Mail) =>
    services.mailer.send(mail).then(
      () => true,
      (error: Error) => {
        console.error(`A sign-in code could not be mailed. Check SMTP_URL. ${error.message}`);
        return false;
      },
    );

  app.post(
    '/auth/code',
    {
      config: { public: true, rateLimit: perNetwork(200) },
      schema: {
        summary: 'Send a sign-in code',
        body: z.object({ email: emailAddress }),
        response: { 202: z.object({}) },
      },
    },
    async ({ body: { email } }, reply) => {
      const code = (await mayEnter(services, email)) ? randomCode() : null;
      await storeCode(services, email, code);
      const sending = code === null ? undefined : send(codeMail(email, code));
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
        body: z.object({ email: emailAddress, code: z.string().trim().max(100), device }),
        response: { 200: signedIn },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      if (!(await useCode(services, email, code))) {
        throw new HttpError(400, 'wrong_code', 'The code is wrong or no longer valid. Check it, or ask for a new one.');
      }
      return startSession(services, await accountFor(services, email), deviceOf(request));
    },
  );
}
