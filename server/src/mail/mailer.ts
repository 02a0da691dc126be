import {createTransport} from 'nodemailer';
import type {Settings} from '../settings';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Set it when a mail may be sent twice, so that the receiver can discard the duplicate. */
  messageId?: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  return createTransport(
    {
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: settings.MAIL_FROM},
  );
}
