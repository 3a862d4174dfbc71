import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** What a server without SMTP_URL prints instead. */
  consoleLine: string;
}

export interface Mailer {
  /** Rejects if the mail server does not take it. */
  send(this: void, mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 7000;

export async function createMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  if (!smtpUrl) return { send: async ({ consoleLine }) => console.log(consoleLine) };

  const { createTransport } = await import('nodemailer');
  const transport = createTransport({ url: smtpUrl, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: { name: 'Team Gantt', address: mailFrom }, to, subject, text });
    },
  };
}
