import type { InjectOptions } from 'fastify';

import { createAccessToken, type createPendingTenant } from '../../testing/fixtures';
import { app } from '../../testing/test-server';

export type Tenant = Awaited<ReturnType<typeof createPendingTenant>>;

interface RequestInput {
  /** The value of the route's only path parameter. */
  parameter?: unknown;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
}

/** A request that succeeds for `owner`, or on a management route for the owner's landlord. */
export interface SampleRequest extends RequestInput {
  /** Undefined for a public route. */
  owner?: Tenant;
  /** For a read that names no resource: an id that only the rightful caller's response contains. */
  privateId?: string;
}

/** Each function creates its own property and resources. A key has the form `GET /bills/:id`. */
export type SampleFactories = Record<string, () => Promise<SampleRequest>>;

export function defineSample<Owner extends Tenant>(
  createOwner: () => Promise<Owner>,
  buildRequest: (owner: Owner) => SampleRequest | Promise<SampleRequest> = () => ({}),
) {
  return async () => {
    const owner = await createOwner();
    return { owner, ...(await buildRequest(owner)) };
  };
}

export function getRightfulToken(route: string, { owner }: SampleRequest) {
  if (!owner) return undefined;
  return route.includes(' /management/') ? owner.landlord.apiKey : createAccessToken(owner);
}

function convertToUrlText(value: unknown) {
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
}

/** Repeats the name for each element of an array. */
function encodeQuery(query: Record<string, unknown>) {
  return new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value].flat().map((element) => [name, convertToUrlText(element)]),
    ),
  );
}

function encodePayload({ body, file }: RequestInput) {
  if (!file) return { payload: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.append('file', new Blob([file]));
  return { payload: form };
}

export function sendRequest(route: string, input: RequestInput, token: string | undefined) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:\w+|\*/, encodeURIComponent(convertToUrlText(input.parameter)));
  const { payload, headers } = encodePayload(input);
  return app.inject({
    method: method as InjectOptions['method'],
    url: `${path}?${encodeQuery(input.query ?? {})}`,
    headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    payload,
  });
}
