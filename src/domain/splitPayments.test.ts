import { applyPayments, sumOutstandingAmounts } from './splitPayments';

const createShare = (personId, amount, paidAmount) => ({ personId, name: '', amount, paidAmount });
const listPaidAmounts = shares => shares.map(share => share.paidAmount);
const RAISED_SHARES = [createShare('user', 600), createShare('friend', 600)];

test("marks only the user's share as paid in a new split", () => {
  expect(listPaidAmounts(applyPayments(RAISED_SHARES, []))).toEqual([600, 0]);
});

test('keeps what a friend paid when the shares rise', () => {
  const previousShares = [createShare('user', 500, 500), createShare('friend', 500, 500)];

  expect(listPaidAmounts(applyPayments(RAISED_SHARES, previousShares))).toEqual([600, 500]);
});

test("keeps the user's share unpaid once it is unticked", () => {
  const previousShares = [createShare('user', 500, 0), createShare('friend', 500, 0)];

  expect(listPaidAmounts(applyPayments(RAISED_SHARES, previousShares))).toEqual([0, 0]);
});

test("does not offset one person's debt with another's overpayment", () => {
  const shares = [createShare('user', 500, 700), createShare('friend', 500, 0)];

  expect(sumOutstandingAmounts(shares)).toBe(500);
});
