import { insertScan, listRecentScans } from '../src/database/repositories/scans';
import { createId } from '../src/utils/createId';
import { pressButton, runAndFlush, selectTab } from './renderApp';

export async function createScan({ database, clock }, fields) {
  const scan = { id: createId(), format: 'QR_CODE', scannedAt: clock.getCurrentTime(), ...fields };
  await database.runTransaction(transaction => insertScan(transaction, scan));
  return scan;
}

/** Returns every stored value, newest first. */
export async function listScanValues({ database }) {
  const scans = await listRecentScans(database, Number.MAX_SAFE_INTEGER);
  return scans.map(scan => scan.value);
}

export async function openScanner() {
  await selectTab('Tools');
  await pressButton(/^Scanner/);
}

export async function openScanHistory() {
  await openScanner();
  await pressButton('Scan history');
}

export function scanCode({ camera }, value, format) {
  return runAndFlush(() => camera.emitCode(value, format));
}
