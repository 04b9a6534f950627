import type { TokenPair } from '@hongdee/contract/schemas/auth';

import { buildTokens } from './builders';
import { FakeApi, type FakeRequest, throwApiError, throwNetworkError } from './fake-api';
import { SLIP_ROUTE } from './upload-builders';

export const FAULTS = [
  'none',
  'droppedRequest',
  'droppedResponse',
  'expiredAccessToken',
  'revokedSession',
  'deletedMedia',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
] as const;

/** Follows the server's rules for tokens, media and repeated creates. Each request consumes one of `faults`. */
export class FaultyApi extends FakeApi {
  faults: (typeof FAULTS)[number][] = [];
  /** Slips and repairs by id. `label` is the amount or the description, and `photos` are upload bodies. */
  readonly resources = new Map<string, { label: string; photos: string[] }>();
  /** Counts the outdated refresh tokens, each of which would sign the user out. */
  tokenReuseCount = 0;
  private readonly media = new Map<string, string>();
  private accessTokens: string[] = [];
  /** The last used token, followed by its successors. Empty once the session is revoked. */
  private refreshTokens: string[] = [];

  constructor() {
    super();
    this.setFaultyHandler('POST /auth/refresh', ({ body }) => this.rotateToken(body.refreshToken));
    this.setFaultyHandler('POST /media', ({ body }) => {
      const key = `media/${this.requests.length}.jpg`;
      this.media.set(key, String(body.getBuffer()));
      return { key };
    });
    this.setFaultyHandler(SLIP_ROUTE, ({ body }) =>
      this.createResource(body.id, body.amount, [body.imageKey]),
    );
    this.setFaultyHandler('POST /repairs', ({ body }) =>
      this.createResource(body.id, body.description, body.photoKeys),
    );
  }

  issueTokens(): TokenPair {
    const tokens = buildTokens();
    this.accessTokens.push(`Bearer ${tokens.accessToken}`);
    this.refreshTokens.push(tokens.refreshToken);
    return tokens;
  }

  private rotateToken(refreshToken: string) {
    if (this.refreshTokens.length === 0) throwApiError('UNAUTHORIZED');
    if (!this.refreshTokens.includes(refreshToken)) this.tokenReuseCount += 1;
    if (refreshToken !== this.refreshTokens[0]) this.refreshTokens = [refreshToken];
    return this.issueTokens();
  }

  private createResource(id: string, label: string, mediaKeys: string[]) {
    if (!this.resources.has(id)) {
      const photos = mediaKeys.map((key) => this.media.get(key) ?? throwApiError('MEDIA_NOT_FOUND'));
      this.resources.set(id, { label, photos });
    }
    return { id };
  }

  private setFaultyHandler(route: string, handler: (request: FakeRequest) => unknown) {
    this.setHandler(route, (request) => {
      const fault = this.faults.shift();
      if (fault === 'droppedRequest') throwNetworkError();
      if (fault === 'RATE_LIMITED' || fault === 'INTERNAL_ERROR' || fault === 'SERVICE_UNAVAILABLE')
        throwApiError(fault);
      if (fault === 'expiredAccessToken' || fault === 'revokedSession') this.accessTokens = [];
      if (fault === 'revokedSession') this.refreshTokens = [];
      if (fault === 'deletedMedia') this.media.clear();

      const isAuthorized = this.accessTokens.includes(String(request.config.headers.Authorization));
      if (!isAuthorized && route !== 'POST /auth/refresh') throwApiError('UNAUTHORIZED');
      const response = handler(request);
      return fault === 'droppedResponse' ? throwNetworkError() : response;
    });
  }
}
