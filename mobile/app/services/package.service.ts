import type { Page } from '@hongdee/contract/schemas/common';
import type { Package } from '@hongdee/contract/schemas/package';

import type { HttpClient } from './http-client';

export async function fetchPackages(httpClient: HttpClient, cursor: string | null): Promise<Page<Package>> {
  return (await httpClient.get<Page<Package>>('/packages', { params: { cursor } })).data;
}

export async function collectPackage(httpClient: HttpClient, packageId: string): Promise<void> {
  await httpClient.post(`/packages/${packageId}/collect`);
}
