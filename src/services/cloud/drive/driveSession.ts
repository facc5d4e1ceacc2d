import { z } from 'zod';

import { SyncError } from '@/lib/sync/syncError';

import { rejectAfterTimeout } from '../../rejectAfterTimeout';
import type { CloudStatus } from '../cloudStore';
import type { DriveDependencies, HttpRequest } from './driveDependencies';
import { convertTokenError, parseResponse, type DriveResponse } from './driveResponses';

export const DRIVE_ORIGIN = 'https://www.googleapis.com';

const BASE_TIMEOUT_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 16;

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

interface DriveRequest extends Partial<Omit<HttpRequest, 'signal'>> {
  url: string;
  /** The size of a download, which extends the timeout. */
  responseByteCount?: number;
}

export interface DriveSession {
  getStatus(): Promise<CloudStatus>;
  /** Shows Google's account and consent sheet. Declining is not an error. */
  requestAccess(): Promise<void>;
  /** Resolves with any HTTP status. */
  sendRequest(request: DriveRequest): Promise<DriveResponse>;
}

/** Sends authorized requests. The access token is kept only in memory. */
export function createDriveSession({ fetch, googleAccount }: DriveDependencies): DriveSession {
  let accessToken: string | null = null;
  let account: { id: string; accessToken: string } | null = null;

  async function refreshAccessToken(): Promise<string> {
    const request = googleAccount.getAccessToken(false);
    const result = await rejectAfterTimeout(request, BASE_TIMEOUT_MS, new SyncError('slow'));
    if ('errorCode' in result) throw convertTokenError(result.errorCode);
    accessToken = result.accessToken;
    return accessToken;
  }

  async function fetchWithToken(request: DriveRequest, token: string): Promise<DriveResponse> {
    const { url, method = 'GET', body, responseByteCount = 0 } = request;
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const transferMs = ((body?.length ?? 0) + responseByteCount) / SLOWEST_BYTES_PER_MS;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), BASE_TIMEOUT_MS + transferMs);
    try {
      const response = await fetch(url, { method, headers, body, signal: controller.signal });
      const responseBody = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body: responseBody };
    } catch {
      throw new SyncError(controller.signal.aborted ? 'slow' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(request: DriveRequest): Promise<DriveResponse> {
    const token = accessToken ?? (await refreshAccessToken());
    const response = await fetchWithToken(request, token);
    if (response.status !== 401) return response;
    await googleAccount.clearAccessToken(token);
    return fetchWithToken(request, await refreshAccessToken());
  }

  async function fetchAccountId(): Promise<string> {
    const token = await refreshAccessToken();
    if (account?.accessToken !== token) {
      const url = `${DRIVE_ORIGIN}/drive/v3/about?fields=user(permissionId)`;
      const { user } = parseResponse(await sendRequest({ url }), aboutSchema);
      account = { id: user.permissionId, accessToken: token };
    }
    return account.id;
  }

  return {
    sendRequest,

    async getStatus() {
      try {
        return { state: 'available', accountId: await fetchAccountId() };
      } catch (error) {
        const problem = error instanceof SyncError ? error.problem : null;
        if (problem === 'signedOut' || problem === 'unavailable') return { state: problem };
        throw error;
      }
    },

    async requestAccess() {
      const result = await googleAccount.getAccessToken(true);
      const error = 'errorCode' in result ? convertTokenError(result.errorCode) : null;
      if (error && error.problem !== 'signedOut') throw error;
    },
  };
}
