import { insertScan } from '../../src/database/repositories/scans';
import { DAY_MS } from '../../src/domain/localTime';
import type { ScanFormat } from '../../src/types/scan';
import { createId } from '../../src/utils/createId';
import { buildQris } from '../../test/qris';
import type { SampleContext } from './SampleContext';

export async function insertSampleScans({
  transaction,
  now,
  selectText,
}: SampleContext): Promise<void> {
  const scans: [ageInDays: number, format: ScanFormat, value: string][] = [
    [1, 'QR_CODE', buildQris()],
    [3, 'QR_CODE', 'WIFI:T:WPA;S:Kopi Sudut;P:kopisusu88;;'],
    [4, 'QR_CODE', 'https://menu.kopisudut.example/meja/12'],
    [6, 'EAN_13', '8991234567891'],
    [9, 'CODE_128', 'JP4827103956'],
    [12, 'QR_CODE', buildQris({ 51: undefined, 54: undefined, 59: 'Laundry Melati' })],
    [16, 'QR_CODE', 'tel:+62225550142'],
    [23, 'QR_CODE', selectText('Parking level B2, pillar 14', 'Parkir lantai B2, pilar 14')],
  ];
  for (const [ageInDays, format, value] of scans) {
    const scannedAt = now - ageInDays * DAY_MS;
    await insertScan(transaction, { id: createId(), format, value, scannedAt });
  }
}
