import type { SqliteRequest, SqliteResponse } from './sqliteWorker';

export interface SqliteClient {
  sendRequest(request: SqliteRequest): Promise<unknown[]>;
}

/** Starts SQLite in a worker, on the origin private file system. Rejects when that is unavailable. */
export async function createSqliteClient(): Promise<SqliteClient> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const pendingRequests = new Map<number, (response: SqliteResponse) => void>();
  let nextRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<SqliteResponse>) => {
    pendingRequests.get(data.requestId)?.(data);
    pendingRequests.delete(data.requestId);
  };

  function sendRequest(request: SqliteRequest): Promise<unknown[]> {
    const requestId = nextRequestId++;
    worker.postMessage({ requestId, request });
    return new Promise((resolve, reject) => {
      pendingRequests.set(requestId, response =>
        'rows' in response ? resolve(response.rows) : reject(new Error(response.errorMessage)),
      );
    });
  }

  await sendRequest({ type: 'execute', sql: 'SELECT 1' });
  return { sendRequest };
}
