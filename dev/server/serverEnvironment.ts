import path from 'node:path';

interface LocalServerOptions {
  apiUrl: string;
  corsOrigins: string[];
  secretKey: string;
  backupDirectory: string;
  smtpPort: number;
}

/** Returns the settings of a server that uses the mail sink, as environment variables. */
export function createServerEnvironment(options: LocalServerOptions): Record<string, string> {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? 'postgresql://localhost:5432/formcue_dev',
    REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
    PUBLIC_URL: options.apiUrl,
    CORS_ORIGINS: JSON.stringify(options.corsOrigins),
    SECRET_KEY: options.secretKey,
    BACKUP_DIRECTORY: path.resolve(options.backupDirectory),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    SENDER_EMAIL: 'no-reply@example.com',
    CONTACT_EMAIL: 'support@example.com',
    // Every local account signs in from the same address.
    CODE_REQUESTS_PER_CLIENT: '10000/hour',
    CODE_ATTEMPTS_PER_CLIENT: '10000/hour',
    LOG_LEVEL: 'WARNING',
    // CI runs as root, which Celery warns about at length.
    PYTHONWARNINGS: 'ignore:::celery.platforms',
  };
}
