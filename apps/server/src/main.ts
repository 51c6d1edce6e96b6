import { config as loadDotEnv } from 'dotenv';
import { systemClock } from './clock';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { feedsAt } from './prices/feeds';
import { startServer } from './server';
import { BadSetting, readSettings } from './settings';

loadDotEnv({ quiet: true });

try {
  const settings = readSettings(process.env);
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    trustProxy: settings.TRUST_PROXY,
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    sendMail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    feeds: feedsAt(settings),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  if (!(error instanceof BadSetting)) throw error;
  console.error(error.message);
  process.exit(1);
}
