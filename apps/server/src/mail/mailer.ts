import { SECOND } from '@lowtide/core';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<unknown>;

const TIMEOUT_MS = 20 * SECOND;

export function smtpMailer(smtpUrl: string, from: string): SendMail {
  // Given an address, Nodemailer takes its other options from the query string.
  const url = new URL(smtpUrl);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });
  return (mail) => transport.sendMail(mail);
}
