import { createSeededAdapters } from '../../../test/factories';
import { createScan, listScanValues } from '../../../test/scanner';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  for (let ordinal = 1; ordinal <= 200; ordinal += 1) {
    await createScan(adapters, { value: `scan ${ordinal}`, scannedAt: ordinal });
  }
});

test('keeps the last 200 scans', async () => {
  await createScan(adapters, { value: 'scan 201', scannedAt: 201 });

  const values = await listScanValues(adapters);

  expect(values).toHaveLength(200);
  expect([values[0], values.at(-1)]).toEqual(['scan 201', 'scan 2']);
});

test('keeps a new scan after the clock was set backwards', async () => {
  await createScan(adapters, { value: 'scan 201', scannedAt: 0 });

  expect(await listScanValues(adapters)).toContain('scan 201');
});

test('prunes nothing when the insert fails', async () => {
  adapters.database.failStatements(sql => sql.startsWith('INSERT'));

  await expect(createScan(adapters, { value: 'scan 201' })).rejects.toThrow('SQLITE_IOERR');

  expect(await listScanValues(adapters)).toContain('scan 1');
});
