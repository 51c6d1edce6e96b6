import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const web = (example: string) => address(/^https?$/, example);

const Settings = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/lowtide'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be a whole number from 1 to 65535' })
    .int()
    .min(1)
    .max(65535)
    .default(3000),
  PUBLIC_URL: web('https://lowtide.example.com').optional(),
  TRUST_PROXY: z.string().default('loopback'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').default(
    'smtp://localhost:25',
  ),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'must hold an e-mail address')
    .default('Lowtide <lowtide@localhost>'),
  PRICE_FEED_URL: web('https://prices.example.com/api'),
  PRICE_FEED_FORMAT: z
    .enum(['entsoe', 'energy-charts'], 'must be entsoe or energy-charts')
    .default('energy-charts'),
  PRICE_FEED_TOKEN: z.string().optional(),
  EXCHANGE_RATES_URL: web('https://rates.example.com/daily.xml').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

const FeedSettings = Settings.pick({
  PRICE_FEED_URL: true,
  PRICE_FEED_FORMAT: true,
  PRICE_FEED_TOKEN: true,
  EXCHANGE_RATES_URL: true,
});
export type FeedSettings = z.infer<typeof FeedSettings>;

export class BadSetting extends Error {}

export const readSettings = (env: NodeJS.ProcessEnv) => readPart(Settings, env);
export const readFeedSettings = (env: NodeJS.ProcessEnv) => readPart(FeedSettings, env);

/** The message names the setting, but never its value, which may hold a password. */
function readPart<Part>(schema: z.ZodType<Part>, env: NodeJS.ProcessEnv): Part {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error)
    throw new BadSetting(
      error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
    );
  return data;
}
