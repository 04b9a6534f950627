import { ERROR_STATUS_CODES } from '@hongdee/contract/errors';

import * as en from './en';
import * as th from './th';

/** Returns `[key, text]` pairs, with keys such as `bills.status.paid`. */
function listEntries(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(resource: object) {
  return listEntries(resource)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resource: object) {
  return new Set(
    listEntries(resource).flatMap(([key, text]) =>
      (text.match(/{{.*?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
    ),
  );
}

it('has the same keys in both languages', () => {
  expect(listKeys(th)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(th)).toEqual(listPlaceholders(en));
});

describe.each([
  ['en', en],
  ['th', th],
])('%s', (_, resource) => {
  it('has no empty text', () => {
    expect(listEntries(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has a message for every error code of the API', () => {
    expect(Object.keys(ERROR_STATUS_CODES).filter((code) => !(code in resource.errors))).toEqual([]);
  });
});
