import type { Page } from '@hongdee/contract/schemas/common';
import type { User } from '@hongdee/contract/schemas/user';
import type { AxiosInstance } from 'axios';

import type { PushEvent } from '@/app/device/push-service';

export const SCRIPTED_EVENT_TYPES = [
  'bill_issued',
  'payment_confirmed',
  'bill_reminder',
  'package_arrived',
  'tenancy_decision',
] as const;
export type ScriptedEventType = (typeof SCRIPTED_EVENT_TYPES)[number];

interface Resource {
  id: string;
  status: string;
}

/** Builds an event about the signed-in user's newest matching resource, so that opening it leads to a screen. */
export async function buildScriptedEvent(
  httpClient: AxiosInstance,
  type: ScriptedEventType,
): Promise<PushEvent> {
  if (!SCRIPTED_EVENT_TYPES.includes(type)) {
    throw new Error(`type is "${type}"; it must be one of ${SCRIPTED_EVENT_TYPES.join(', ')}.`);
  }
  if (type === 'tenancy_decision') {
    const { tenancy } = (await httpClient.get<User>('/me')).data;
    if (!tenancy) throw new Error('The signed-in user has no tenancy.');
    return {
      type: tenancy.status === 'rejected' ? 'tenancy_rejected' : 'tenancy_approved',
      resourceId: tenancy.id,
    };
  }

  const url = type === 'package_arrived' ? '/packages' : '/bills';
  const { items } = (await httpClient.get<Page<Resource>>(url)).data;
  const resource = type === 'payment_confirmed' ? items.find(({ status }) => status === 'paid') : items[0];
  if (!resource) throw new Error(`GET ${url} has no resource for ${type}.`);
  return { type, resourceId: resource.id };
}
