import type { Database, SqlValue } from '../../src/adapters/database';
import { SimulatedFault } from '../../test/fakes/SimulatedFault';
import { createQueuedDatabase, isWriteStatement } from '../../test/fakes/sqliteDriver';
import type { SimulatedDevice } from '../device';
import type { SqliteClient } from './sqliteClient';

export function createPreviewDatabase(
  device: SimulatedDevice,
  sqliteClient: SqliteClient,
): Database {
  return createQueuedDatabase({
    async open() {
      if (device.getState().storage === 'will not open') {
        throw new SimulatedFault('SQLITE_CANTOPEN');
      }
    },
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      if (device.getState().storage === 'writes fail' && isWriteStatement(sql)) {
        throw new SimulatedFault(`SQLITE_FULL: sql=${sql}`);
      }
      return (await sqliteClient.sendRequest({ type: 'execute', sql, parameters })) as Row[];
    },
  });
}
