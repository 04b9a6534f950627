import type { Clock } from '@hongdee/contract/dates';
import type { TokenPair } from '@hongdee/contract/schemas/auth';
import { jwtDecode } from 'jwt-decode';

import { AppError } from '@/app/services/app-error';
import { refreshTokens } from '@/app/services/auth.service';
import type { HttpClient } from '@/app/services/http-client';

const EXPIRY_MARGIN_SECONDS = 30;

export interface StoredSession {
  userId: string;
  refreshToken: string;
}

interface SessionOptions {
  httpClient: HttpClient;
  clock: Clock;
  /** Stores a rotated refresh token, or rejects. */
  onRotate: (session: Session, refreshToken: string) => Promise<void>;
  /** The server refused the refresh token. */
  onExpire: (session: Session) => Promise<void>;
}

export function readUserId(tokens: TokenPair): string {
  return jwtDecode<{ sub: string }>(tokens.accessToken).sub;
}

/** The tokens of one sign-in. The access token exists only in memory. */
export class Session {
  readonly userId: string;
  refreshToken: string;
  private readonly options: SessionOptions;
  private accessToken: { value: string; expiryTime: number } | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor({ userId, refreshToken }: StoredSession, options: SessionOptions) {
    this.userId = userId;
    this.refreshToken = refreshToken;
    this.options = options;
  }

  /** Counts the token's lifetime from now, so that a wrong clock on the phone does not matter. */
  setAccessToken(value: string): void {
    const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(value);
    const lifetimeMs = (exp - iat - EXPIRY_MARGIN_SECONDS) * 1000;
    this.accessToken = { value, expiryTime: this.options.clock.now().getTime() + lifetimeMs };
  }

  /** Refreshes a token that is missing, expired or equal to `rejectedToken`. Concurrent callers share one refresh. */
  async getAccessToken(rejectedToken?: string): Promise<string> {
    const token = this.accessToken;
    if (token && token.value !== rejectedToken && token.expiryTime > this.options.clock.now().getTime()) {
      return token.value;
    }
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshAccessToken(): Promise<string> {
    const { accessToken, refreshToken } = await this.requestTokens();
    try {
      await this.options.onRotate(this, refreshToken);
      this.refreshToken = refreshToken;
    } catch {
      // The stored token stays valid until a successor is used, so the session continues with it.
    }
    this.setAccessToken(accessToken);
    return accessToken;
  }

  private async requestTokens(): Promise<TokenPair> {
    try {
      return await refreshTokens(this.options.httpClient, this.refreshToken);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (error.status === 401) await this.options.onExpire(this);
      // Omits `status`, which a caller would read as the server's refusal of its own request.
      throw new AppError(error.code, `The token refresh failed: ${error.message}`);
    }
  }
}
