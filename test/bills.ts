import { pressButton } from './renderApp';

/** Pays the bill "Rent" from the Wallet overview, with its prefilled values. */
export async function payBill() {
  await pressButton('Mark as paid, Rent');
  await pressButton('Save expense');
}
