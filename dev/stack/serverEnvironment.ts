import path from 'node:path';
import { getLocalUrl, type StackSettings } from './settings';

/** Returns the Go server's settings for a local stack, with the stand-ins as its outside services. */
export function getServerEnvironment(settings: StackSettings, httpAddress: string) {
  const { ports } = settings;
  return {
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    HTTP_ADDR: httpAddress,
    PUBLIC_URL: getLocalUrl(ports.console),
    // Redis key names derive from the secret, so stacks that share one Redis need different ones.
    APP_SECRET: `public-secret-for-local-use-only-${settings.databaseName}`,
    DATA_DIR: path.join(settings.dataDirectory, 'uploads'),
    TRUSTED_PROXIES: '127.0.0.1,::1',
    GEOCODER_URL: `http://127.0.0.1:${ports.geocoder}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_FROM: 'Klarzeit <no-reply@klarzeit.example>',
    SMTP_TLS: 'none',
  };
}
