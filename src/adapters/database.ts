export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional parameters and resolves with its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Opens the connection. Does nothing when it is already open. */
  open(): Promise<void>;
  /**
   * Commits when `callback` resolves and rolls back when it rejects. The connection is held until
   * then, so `callback` must use only its `transaction` argument, one statement at a time.
   * A rejection keeps the message of the original error, but not its class.
   */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
