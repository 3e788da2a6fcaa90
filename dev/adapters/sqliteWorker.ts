import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/adapters/database';
import { executeWasmStatement } from '../../test/fakes/sqliteDriver';

export type SqliteRequest =
  { type: 'execute'; sql: string; parameters?: SqlValue[] } | { type: 'wipe' };

export type SqliteResponse = { requestId: number } & (
  { rows: unknown[] } | { errorMessage: string }
);

// SQLite warns that it cannot install its default OPFS driver, which the preview does not use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const poolPromise = initializeSqlite().then(sqlite3 => sqlite3.installOpfsSAHPoolVfs({}));
let connection: Database | undefined;

async function handleRequest(request: SqliteRequest): Promise<unknown[]> {
  const pool = await poolPromise;
  if (request.type === 'wipe') {
    connection?.close();
    connection = undefined;
    await pool.wipeFiles();
    return [];
  }
  connection ??= new pool.OpfsSAHPoolDb('/bekal.sqlite');
  return executeWasmStatement(connection, request.sql, request.parameters);
}

self.onmessage = ({
  data: { requestId, request },
}: MessageEvent<{ requestId: number; request: SqliteRequest }>) =>
  handleRequest(request).then(
    rows => self.postMessage({ requestId, rows } satisfies SqliteResponse),
    error => self.postMessage({ requestId, errorMessage: String(error) } satisfies SqliteResponse),
  );
