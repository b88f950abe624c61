import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {z} from 'zod';
import {fieldErrors, optional, wholeNumber} from '#domain/fields.js';
import {OperatorError} from './operator-error.js';

const address = (protocol, example) =>
  z.url({protocol, error: `Use an address such as ${example}`});

const commaList = (item) =>
  z
    .string()
    .transform((value) => value.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const country = z
  .string()
  .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as DE.');

const VARIABLES = {
  PORT: wholeNumber(0, 65535),
  HOST: z.string(),
  DATA_DIR: z.string(),
  CURRENCY: z.enum(
    Intl.supportedValuesOf('currency'),
    'Use an ISO 4217 code, such as EUR.',
  ),
  PHONE_COUNTRY: country,
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use postgres://user:password@host/name'),
  DATABASE_POOL_SIZE: wholeNumber(2, 200),
  TLS_CERT_FILE: z.string(),
  TLS_KEY_FILE: z.string(),
  TRUSTED_PROXIES: commaList(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'List IP addresses or CIDR ranges, with commas between.',
    ),
  ),
  PRIVACY_NOTICE_FILE: z.string(),
  FILES_DIR: z.string(),
  FILE_QUOTA_GB: wholeNumber(1, 100_000),
  S3_URL: address(/^https?$/, 'https://store.example.org/bucket'),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
  S3_REGION: z.string(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.email('Use an e-mail address.'),
  SMPP_URL: address(/^s?smpp$/, 'ssmpp://system:password@sms.example.org'),
  SMS_FROM: z
    .string()
    .regex(
      /^(\+?\d{3,15}|[ -~]{1,11})$/,
      'Use a number, or a name of at most 11 plain letters.',
    ),
  SMS_COUNTRIES: commaList(country),
  TURN_URLS: commaList(
    z.string().regex(/^(stun|turn)s?:/, 'Start each with turn: or stun:'),
  ),
  TURN_SECRET: z.string().min(16, 'Use at least 16 characters.'),
};

const TOGETHER = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_URL', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMPP_URL', 'SMS_FROM'],
  ['TURN_URLS', 'TURN_SECRET'],
];

const SETTING_NAMES = Object.keys(VARIABLES);

const environmentSchema = z
  .object(
    Object.fromEntries(
      SETTING_NAMES.map((name) => [name, optional(VARIABLES[name])]),
    ),
  )
  .superRefine((env, context) => {
    for (const group of TOGETHER) {
      const given = group.find((name) => env[name]);
      for (const name of group.filter((other) => given && !env[other])) {
        const message = `It is needed with ${given}.`;
        context.addIssue({code: 'custom', path: [name], message});
      }
    }
    if (env.SMPP_URL && !env.SMS_COUNTRIES && !env.PHONE_COUNTRY) {
      const message =
        'With SMPP_URL, list the countries that codes may go to, such as DE,AT.';
      context.addIssue({code: 'custom', path: ['SMS_COUNTRIES'], message});
    }
  });

function readNotice(path) {
  try {
    const decoder = new TextDecoder('utf-8', {fatal: true});
    const notice = decoder.decode(readFileSync(path));
    if (notice.trim()) return notice;
    throw new Error('It is empty.');
  } catch ({message}) {
    throw new OperatorError(
      `PRIVACY_NOTICE_FILE: Name a text file in UTF-8. ${message}`,
    );
  }
}

/** Settings from the environment. The command's `options` come first. */
export function readSettings(environment, {port, host, data, standIn} = {}) {
  const {data: env, error} = environmentSchema.safeParse({
    ...environment,
    PORT: port ?? environment.PORT,
  });
  if (error) {
    const problems = Object.entries(fieldErrors(error)).map(
      ([path, message]) => `${path.split('.')[0]}: ${message}`,
    );
    throw new OperatorError(problems.join('\n'));
  }
  const dataDir = resolve(
    data ?? (standIn ? 'data/stand-in' : (env.DATA_DIR ?? 'data/server')),
  );
  return {
    standIn,
    dataDir,
    port: env.PORT ?? 8080,
    host: host ?? env.HOST ?? '127.0.0.1',
    currency: env.CURRENCY,
    phoneCountry: env.PHONE_COUNTRY ?? undefined,
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE ?? 10,
    tls: env.TLS_CERT_FILE && {cert: env.TLS_CERT_FILE, key: env.TLS_KEY_FILE},
    trustedProxies: env.TRUSTED_PROXIES,
    privacyNotice:
      env.PRIVACY_NOTICE_FILE && readNotice(env.PRIVACY_NOTICE_FILE),
    filesDir: resolve(env.FILES_DIR ?? `${dataDir}/files`),
    fileQuotaGb: env.FILE_QUOTA_GB ?? 20,
    s3: env.S3_URL && {
      url: env.S3_URL.replace(/\/$/, ''),
      accessKeyId: env.S3_ACCESS_KEY,
      secretAccessKey: env.S3_SECRET_KEY,
      region: env.S3_REGION ?? 'us-east-1',
    },
    mail: env.SMTP_URL && {url: env.SMTP_URL, from: env.MAIL_FROM},
    sms: env.SMPP_URL && {
      url: env.SMPP_URL,
      from: env.SMS_FROM,
      countries: env.SMS_COUNTRIES ?? [env.PHONE_COUNTRY],
    },
    turn: {urls: env.TURN_URLS ?? [], secret: env.TURN_SECRET},
  };
}
