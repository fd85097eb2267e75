import type { AxiosInstance } from 'axios';
import { ApiClient, type Authorize } from '../../api/apiClient';
import { hasErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/types';
import type { KeyValueStorage } from '../interfaces/storage';
import { Observable } from '../observable';
import { TaskQueue } from '../taskQueue';

export type Credentials = ApiSchemas['SessionResponse'];

const CREDENTIALS_STORAGE_KEY = 'credentials';

/** The signed-in account's tokens. A guest has none and is identified by deviceId. */
export class Session {
  readonly credentials = new Observable<Credentials | null>(null);
  private readonly anonymousApi: ApiClient;
  private readonly refreshQueue = new TaskQueue();

  constructor(
    http: AxiosInstance,
    private readonly secureStorage: KeyValueStorage,
    readonly deviceId: string,
  ) {
    this.anonymousApi = new ApiClient(http);
  }

  get accountId(): string | null {
    return this.credentials.getValue()?.account_id ?? null;
  }

  async restoreCredentials(): Promise<void> {
    const json = await this.secureStorage.getItem(CREDENTIALS_STORAGE_KEY);
    this.credentials.setValue(json ? (JSON.parse(json) as Credentials) : null);
  }

  async storeCredentials(credentials: Credentials): Promise<void> {
    await this.secureStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials));
    this.credentials.setValue(credentials);
  }

  async clearCredentials(): Promise<void> {
    this.credentials.setValue(null);
    await this.secureStorage.removeItem(CREDENTIALS_STORAGE_KEY);
  }

  async revokeCredentials(credentials: Credentials): Promise<void> {
    await this.anonymousApi.post('/auth/logout', { refresh_token: credentials.refresh_token });
  }

  /** Replaces expiredCredentials, unless a concurrent call already has. Only a 401 signs out; an outage does not. */
  refreshCredentials(expiredCredentials: Credentials): Promise<void> {
    return this.refreshQueue.enqueueTask(async () => {
      const isStillCurrent = (): boolean => this.credentials.getValue() === expiredCredentials;
      if (!isStillCurrent()) return;
      try {
        const credentials = await this.anonymousApi.post('/auth/refresh', {
          refresh_token: expiredCredentials.refresh_token,
        });
        if (isStillCurrent()) await this.storeCredentials(credentials);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token')) throw error;
        if (isStillCurrent()) await this.clearCredentials();
      }
    });
  }

  readonly authorize: Authorize = async send => {
    const credentials = this.credentials.getValue();
    try {
      return await send(this.getHeaders());
    } catch (error) {
      if (!credentials || !hasErrorCode(error, 'invalid_token')) throw error;
      await this.refreshCredentials(credentials);
      // A request made for one account must not be repeated as a guest or as another account.
      if (this.accountId !== credentials.account_id) throw error;
      return send(this.getHeaders());
    }
  };

  private getHeaders(): Record<string, string> {
    const credentials = this.credentials.getValue();
    return {
      'X-Device-Id': this.deviceId,
      ...(credentials && { Authorization: `Bearer ${credentials.access_token}` }),
    };
  }
}
