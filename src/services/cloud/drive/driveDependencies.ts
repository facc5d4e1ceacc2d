import type { Cryptography } from '../cryptography';
import type { GoogleAccountModule } from './googleAccountModule';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface DriveDependencies {
  cryptography: Cryptography;
  fetch(
    url: string,
    request: HttpRequest,
  ): Promise<Pick<Response, 'status' | 'headers' | 'arrayBuffer'>>;
  googleAccount: GoogleAccountModule;
  secureStore: {
    getItemAsync(key: string): Promise<string | null>;
    setItemAsync(key: string, value: string): Promise<void>;
  };
}
