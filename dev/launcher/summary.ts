import { networkInterfaces } from 'node:os';

import { NO_ROOM_EMAIL, SAMPLE_PASSWORD, SAMPLE_PROPERTY_CODE, TENANT_EMAIL } from '../fixtures/credentials';

import { type DevSettings, LOOPBACK_HOST } from './settings';

type SummaryRow = [label: string, value: string];

const LABEL_WIDTH = 19;

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function formatSummary(
  { DEV_HOST, API_PORT, METRO_PORT }: DevSettings,
  extraRows: SummaryRow[],
): string {
  const lanAddresses = DEV_HOST === LOOPBACK_HOST ? [] : listLanAddresses();
  const rows: SummaryRow[] = [
    ['Browser preview', `http://${LOOPBACK_HOST}:${METRO_PORT}`],
    ...lanAddresses.map((address): SummaryRow => ['Development build', `http://${address}:${METRO_PORT}`]),
    ['API', `http://${LOOPBACK_HOST}:${API_PORT}`],
    ['Tenant', `${TENANT_EMAIL} / ${SAMPLE_PASSWORD}`],
    ['User with no room', `${NO_ROOM_EMAIL} / ${SAMPLE_PASSWORD}`],
    ['Property code', SAMPLE_PROPERTY_CODE],
    ...extraRows,
  ];
  const lines = rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  return ['', 'Hongdee is running. Ctrl-C stops it.', '', ...lines, ''].join('\n');
}
