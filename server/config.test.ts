import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseConfig, productionConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres:///wordsill',
  SMTP_URL: 'smtp://127.0.0.1:25',
};

test('the defaults trust no proxy, allow no other origin and listen on loopback', () => {
  expect(parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    CORS_ORIGINS: [],
    TRUSTED_PROXIES: [],
  });
});

test('every missing variable is named', () => {
  expect(() => parseConfig(productionConfigSchema, {})).toThrow(/SMTP_URL.*\n.*DATABASE_URL/);
});

test.each([
  ['SMTP_URL', 'mail.school.test:25'],
  ['DATABASE_URL', 'mysql://127.0.0.1/wordsill'],
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['MISSING_WORDS_EMAIL', 'a@school.test,b@school.test'],
  ['MAILS_PER_CLIENT_PER_HOUR', '0'],
])('%s=%s is rejected by name', (name, value) => {
  const environment = { ...REQUIRED_VARIABLES, [name]: value };
  expect(() => parseConfig(productionConfigSchema, environment)).toThrow(name);
});

test('an origin list tolerates spaces and trailing slashes', () => {
  const environment = { ...REQUIRED_VARIABLES, CORS_ORIGINS: 'https://a.test/, http://b.test:81' };
  expect(parseConfig(productionConfigSchema, environment).CORS_ORIGINS).toEqual([
    'https://a.test',
    'http://b.test:81',
  ]);
});

test('.env.example holds a valid value for every variable', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8').replaceAll(/^#(?=\w+=)/gm, ''));
  expect(Object.keys(example).sort()).toEqual(Object.keys(productionConfigSchema.shape).sort());
  expect(() => parseConfig(productionConfigSchema, example)).not.toThrow();
});
