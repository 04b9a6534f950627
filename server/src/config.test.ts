import { describe, expect, it } from 'vitest';

import { parseServerConfig } from './config';
import { StartupError } from './startup';

const ENVIRONMENT = {
  DATABASE_URL: 'mysql://hongdee:test-secret@db.example.com:3306/hongdee',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://hongdee:test-secret@mail.example.com',
  MAIL_FROM: 'ห้องดี <no-reply@example.com>',
  PUSH_GATEWAY_URL: 'http://push.example.com:8088',
  MEDIA_DIRECTORY: '/var/lib/hongdee',
};

const S3_VARIABLES = {
  S3_BUCKET: 'hongdee',
  S3_REGION: 'ap-southeast-7',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
};

describe('parseServerConfig', () => {
  it('defaults to loopback and no trusted proxy', () => {
    expect(parseServerConfig(ENVIRONMENT)).toEqual({
      ...ENVIRONMENT,
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: false,
      LOG_LEVEL: 'info',
    });
  });

  it('names every missing variable on its own line', () => {
    const expectedLines = [
      'DATABASE_URL is required.',
      'JWT_SECRET is required.',
      'SMTP_URL is required.',
      'MAIL_FROM is required.',
      'PUSH_GATEWAY_URL is required.',
      'MEDIA_DIRECTORY is required, unless S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are set.',
    ];

    expect(() => parseServerConfig({})).toThrow(new StartupError(expectedLines.join('\n')));
  });

  it('treats a blank variable as unset', () => {
    const config = parseServerConfig({ ...ENVIRONMENT, PORT: '', S3_BUCKET: '', LOG_LEVEL: ' ' });

    expect(config).toEqual(parseServerConfig(ENVIRONMENT));
  });

  it.each([
    ['PORT', '8080\r', 8080],
    ['MAIL_FROM', 'no-reply@example.com', 'no-reply@example.com'],
    ['TRUST_PROXY', 'true', true],
    ['TRUST_PROXY', 'false', false],
    ['TRUST_PROXY', '10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
  ])('accepts %s=%j', (name, value, expected) => {
    expect(parseServerConfig({ ...ENVIRONMENT, [name]: value })[name]).toBe(expected);
  });

  it.each([
    ['DATABASE_URL', 'mysql://root:test-secret@db.example.com:3306'],
    ['DATABASE_URL', 'mysql://root:test-secret@db.example.com/'],
    ['DATABASE_URL', 'postgres://root:test-secret@db.example.com/hongdee'],
    ['JWT_SECRET', 'test-secret'.padEnd(31, 'x')],
    ['SMTP_URL', 'user:test-secret@mail.example.com'],
    ['MAIL_FROM', 'Hongdee'],
    ['PUSH_GATEWAY_URL', 'push.example.com:8088'],
    ['PUSH_GATEWAY_URL', 'https://user:test-secret@push.example.com'],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['TRUST_PROXY', '1'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuses %s=%s in one line without the secret', (name, value) => {
    expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      new RegExp(`^${name} must (?!.*test-secret).+$`),
    );
  });

  it('accepts the S3 variables in place of MEDIA_DIRECTORY', () => {
    expect(parseServerConfig({ ...ENVIRONMENT, ...S3_VARIABLES, MEDIA_DIRECTORY: '' })).toMatchObject(
      S3_VARIABLES,
    );
  });

  it('names the missing variable of an incomplete S3 group', () => {
    const environment = { ...ENVIRONMENT, ...S3_VARIABLES, MEDIA_DIRECTORY: '', S3_REGION: '' };

    expect(() => parseServerConfig(environment)).toThrow(new StartupError('S3_REGION is required.'));
  });

  it('refuses both kinds of storage at once', () => {
    expect(() => parseServerConfig({ ...ENVIRONMENT, ...S3_VARIABLES })).toThrow(
      new StartupError('MEDIA_DIRECTORY must not be set together with the S3_* variables.'),
    );
  });
});
