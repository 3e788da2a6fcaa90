import { AsyncLocalStorage } from 'node:async_hooks';
import { SimulatedFault } from './SimulatedFault';
import { createQueuedDatabase, executeWasmStatement, isWriteStatement } from './sqliteDriver';

/** An in-memory SQLite database. `sqlite3` is the module that `test/environment.js` loads. */
export function createFakeDatabase(sqlite3 = globalThis.sqlite3) {
  const connection = new sqlite3.oo1.DB(':memory:');
  const transactionScope = new AsyncLocalStorage();
  let interceptor = null;

  const database = createQueuedDatabase({
    open: async () => {},
    async execute(sql, parameters) {
      interceptor?.(sql, parameters);
      return executeWasmStatement(connection, sql, parameters);
    },
  });

  function assertOutsideTransaction(sql) {
    if (transactionScope.getStore()?.isActive) {
      throw new Error(`Using the database inside its own transaction deadlocks: sql=${sql}`);
    }
  }

  /** Calls `listener(sql, parameters)` before each statement; it may throw. Returns the function that removes it. */
  function interceptStatements(listener) {
    interceptor = listener;
    return () => {
      interceptor = null;
    };
  }

  function failStatements(isMatch) {
    return interceptStatements(sql => {
      if (isMatch(sql)) {
        throw new SimulatedFault(`SQLITE_IOERR: sql=${sql}`);
      }
    });
  }

  /** Returns the statements that `operation` executes, as `{ sql, parameters }`. */
  async function recordStatements(operation) {
    const statements = [];
    const stopRecording = interceptStatements((sql, parameters) =>
      statements.push({ sql, parameters }),
    );
    await operation();
    stopRecording();
    return statements;
  }

  return {
    open: database.open,
    async execute(sql, parameters) {
      assertOutsideTransaction(sql);
      return database.execute(sql, parameters);
    },
    async runTransaction(callback) {
      assertOutsideTransaction('BEGIN');
      const scope = { isActive: true };
      try {
        return await database.runTransaction(transaction =>
          transactionScope.run(scope, callback, transaction),
        );
      } finally {
        scope.isActive = false;
      }
    },
    interceptStatements,
    recordStatements,
    failStatements,
    failWrites: () => failStatements(isWriteStatement),
  };
}
