import type { Page } from '@hongdee/contract/schemas/common';
import type { User } from '@hongdee/contract/schemas/user';
import { ApiError, requireFound } from '@hongdee/server/http/api-error';
import type { FastifyRequest } from 'fastify';

import { buildSampleData, type SampleData } from '../fixtures/sample/sample-data';

import { buildStubInbox, type InboxEntry } from './stub-inbox';

export interface StubState extends SampleData {
  users: User[];
  inbox: InboxEntry[];
}

export function createStubState(): StubState {
  const data = buildSampleData(new Date());
  return { ...data, users: [data.tenant, data.userWithoutRoom], inbox: buildStubInbox(data) };
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function getItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  return requireFound(item, `Resource ${id}`);
}

export function updateItem<Item extends { id: string }>(item: Item, changes: Partial<Item>): Item {
  return Object.assign(item, changes);
}

/** A token from the real server or from an earlier run names an unknown user, and gets 401. */
export function getTokenUser({ users }: StubState, userId: string | undefined): User {
  const user = users.find(({ id }) => id === userId);
  if (!user) throw new ApiError('UNAUTHORIZED', 'The token is not from this run of the stub.');
  return user;
}

export function getRequestUser(
  state: StubState,
  { headers, server }: Pick<FastifyRequest, 'headers' | 'server'>,
): User {
  const accessToken = headers.authorization?.replace('Bearer ', '');
  return getTokenUser(state, accessToken && server.jwt.decode<{ sub: string }>(accessToken)?.sub);
}

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
