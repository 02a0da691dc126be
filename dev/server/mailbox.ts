import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
}

export interface Mailbox {
  smtpUrl: string;
  addMail(mail: ReceivedMail): void;
  /** Returns the mail sent to `recipient`, or all mail, newest first. */
  listMail(recipient?: string): ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps received mail in memory. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const receivedMail: ReceivedMail[] = [];
  const addMail = (mail: ReceivedMail): void => {
    receivedMail.unshift(mail);
    onMail?.(mail);
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({subject = '', text = '', messageId}) => {
        for (const {address} of session.envelope.rcptTo) {
          addMail({to: address, subject, text, messageId});
        }
        callback();
      }, callback);
    },
  });
  smtp.on('error', error => console.warn(`Mailbox SMTP connection failed: ${error.message}`));
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    addMail,
    listMail: recipient =>
      receivedMail.filter(mail => !recipient || mail.to.toLowerCase() === recipient.toLowerCase()),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
