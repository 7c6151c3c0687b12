import { createTransport } from 'nodemailer';
import type { Config } from './config';

export type CodeMail = { to: string; code: string; language: 'en' | 'de' };

export type Mailer = { delivery: 'email' | 'terminal'; sendCode(mail: CodeMail): Promise<void> };

const WORDING = {
  en: {
    subject: 'Your Padel Scoring Social sign-in code',
    text: (code: string) =>
      `Your sign-in code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this message.`,
  },
  de: {
    subject: 'Dein Anmeldecode für Padel Scoring Social',
    text: (code: string) =>
      `Dein Anmeldecode lautet ${code}\n\nEr gilt einmal, für 10 Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
  },
};

export function createMailer({ smtpUrl, mailFrom, publicUrl }: Config): Mailer {
  if (!smtpUrl) return { delivery: 'terminal', sendCode: async ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`) };
  const transport = createTransport({ url: smtpUrl, connectionTimeout: 10_000, greetingTimeout: 10_000 });
  const from = mailFrom ?? `Padel Scoring Social <no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}>`;
  return {
    delivery: 'email',
    async sendCode({ to, code, language }) {
      await transport.sendMail({ from, to, subject: WORDING[language].subject, text: WORDING[language].text(code) });
    },
  };
}
