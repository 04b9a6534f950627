import type { Device } from '@hongdee/contract/schemas/notification';

import type { HttpClient } from './http-client';

/** Moves the push token to this session, from any session that had it. */
export async function saveDevice(httpClient: HttpClient, device: Device): Promise<void> {
  await httpClient.put('/devices', device);
}
