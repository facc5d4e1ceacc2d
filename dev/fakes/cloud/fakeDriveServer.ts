// A stand-in for the Drive REST API, built from its documented requests and errors. Node only.
import type { HttpRequest } from '@/services/cloud/drive/driveDependencies';

const LISTING_PAGE_SIZE = 100;
const MAXIMUM_MULTIPART_BYTES = 5_000_000;

interface StoredFile {
  id: string;
  name: string;
  createdTime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeDriveServer {
  files: Map<string, StoredFile>;
  validAccessToken: string;
  /** Answers in place of the server when it returns a response, and can throw as `fetch` does. */
  interceptRequest(url: URL, request: HttpRequest): Response | Promise<Response> | undefined;
  fetch(url: string, request: HttpRequest): Promise<Response>;
}

export function createErrorResponse(status: number, reason: string, headers = {}): Response {
  return Response.json({ error: { code: status, errors: [{ reason }] } }, { status, headers });
}

function describeFile({ bytes, ...fields }: StoredFile): object {
  return { ...fields, size: String(bytes.length) };
}

/** Returns the contents of the parts of a `multipart/related` body. */
function parseMultipart({ headers, body }: HttpRequest): Buffer[] {
  const [, boundary] = headers['Content-Type'].split('multipart/related; boundary=');
  const text = Buffer.from(body ?? []).toString('latin1');
  const parts = `\r\n${text}`.split(`\r\n--${boundary}`).slice(1, -1);
  return parts.map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4), 'latin1'));
}

export function createFakeDriveServer(): FakeDriveServer {
  const files = new Map<string, StoredFile>();
  let fileCount = 0;

  function createFile(metadata: string, bytes: Uint8Array = new Uint8Array()): Response {
    const { name, parents } = JSON.parse(metadata);
    if (parents?.[0] !== 'appDataFolder') return createErrorResponse(403, 'insufficientScopes');
    const id = `file-${++fileCount}`;
    const createdTime = new Date(Date.now()).toISOString();
    const file = { id, name, createdTime, bytes: new Uint8Array(bytes) };
    files.set(id, file);
    return Response.json(describeFile(file));
  }

  function handleUpload(url: URL, request: HttpRequest): Response {
    const { body = new Uint8Array() } = request;
    const uploadId = url.searchParams.get('upload_id');
    if (uploadId) return createFile(Buffer.from(uploadId, 'hex').toString(), body);
    if (url.searchParams.get('uploadType') === 'resumable') {
      return new Response(null, {
        headers: { Location: `${url}&upload_id=${Buffer.from(body).toString('hex')}` },
      });
    }
    if (body.length > MAXIMUM_MULTIPART_BYTES) return createErrorResponse(413, 'uploadTooLarge');
    const [metadata, bytes] = parseMultipart(request);
    return createFile(metadata.toString(), bytes);
  }

  function listFiles({ searchParams }: URL): Response {
    if (searchParams.get('spaces') !== 'appDataFolder')
      return createErrorResponse(403, 'insufficientScopes');
    const startIndex = Number(searchParams.get('pageToken'));
    const endIndex = startIndex + LISTING_PAGE_SIZE;
    return Response.json({
      files: [...files.values()].slice(startIndex, endIndex).map(describeFile),
      nextPageToken: endIndex < files.size ? String(endIndex) : undefined,
    });
  }

  function routeRequest(url: URL, request: HttpRequest): Response {
    if (request.headers.Authorization !== `Bearer ${server.validAccessToken}`) {
      return createErrorResponse(401, 'authError');
    }
    if (url.pathname === '/drive/v3/about')
      return Response.json({ user: { permissionId: 'account-a' } });
    if (url.pathname === '/upload/drive/v3/files') return handleUpload(url, request);
    if (url.pathname === '/drive/v3/files') return listFiles(url);

    const file = files.get(url.pathname.replace('/drive/v3/files/', ''));
    if (!file) return createErrorResponse(404, 'notFound');
    if (request.method === 'GET') return new Response(file.bytes);
    files.delete(file.id);
    return new Response(null, { status: 204 });
  }

  const server: FakeDriveServer = {
    files,
    validAccessToken: 'token-1',
    interceptRequest: () => undefined,
    fetch: async (url, request) =>
      server.interceptRequest(new URL(url), request) ?? routeRequest(new URL(url), request),
  };
  return server;
}
