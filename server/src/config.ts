import {isIP} from 'node:net';
import {envSchema} from 'env-schema';
import {Type, type Static} from 'typebox';

export interface Config {
  port: number;
  host: string;
  databasePath: string;
  /** Addresses and ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  corsOrigins: string[];
  profileRateLimitPerHour: number;
}

const Environment = Type.Object({
  PORT: Type.Integer({minimum: 0, maximum: 65_535, default: 3000}),
  HOST: Type.String({minLength: 1, default: '127.0.0.1'}),
  DATABASE_PATH: Type.String({minLength: 1, default: 'data/awwab.sqlite'}),
  TRUST_PROXY: Type.String({default: 'false'}),
  CORS_ORIGIN: Type.String({default: ''}),
  PROFILE_RATE_LIMIT_PER_HOUR: Type.Integer({minimum: 1, default: 60}),
});

const PRIVATE_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

export function loadConfig(variables: NodeJS.ProcessEnv): Config {
  const environment = envSchema<Static<typeof Environment>>({
    schema: Environment,
    data: variables,
    env: false,
  });
  return {
    port: environment.PORT,
    host: environment.HOST,
    databasePath: environment.DATABASE_PATH,
    trustedProxies: parseTrustedProxies(environment.TRUST_PROXY.trim().toLowerCase()),
    corsOrigins: splitList(environment.CORS_ORIGIN).map(parseOrigin),
    profileRateLimitPerHour: environment.PROFILE_RATE_LIMIT_PER_HOUR,
  };
}

function splitList(value: string): string[] {
  return value
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== '');
}

function parseTrustedProxies(value: string): string[] {
  if (value === 'false') {
    return [];
  }
  // Trusting every hop would let a client choose its own address through X-Forwarded-For.
  if (value === 'true') {
    return PRIVATE_RANGE_NAMES;
  }
  const proxies = splitList(value);
  if (!proxies.every(proxy => isIP(proxy.replace(/\/\d+$/, '')))) {
    throw new Error(
      `TRUST_PROXY must be true, false or a list of IP addresses and CIDR ranges, got "${value}"`,
    );
  }
  return proxies;
}

function parseOrigin(value: string): string {
  if (value === '*') {
    return value;
  }
  if (!/^https?:\/\/[^/?#]+\/?$/i.test(value) || !URL.canParse(value)) {
    throw new Error(`CORS_ORIGIN must list origins such as https://example.com, got "${value}"`);
  }
  return new URL(value).origin;
}
