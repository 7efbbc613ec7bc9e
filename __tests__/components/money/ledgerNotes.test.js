import {
  formatMicros,
  formatStatus,
} from '../../../src/components/money/formatLedger';
import { listLedgerNotes } from '../../../src/components/money/ledgerNotes';

const LEDGER = {
  month: '2020-01',
  status: 'closed',
  closesAt: '2020-02-04T00:00:00Z',
  artistPoolCents: 1119,
  adRevenueMicros: 0,
  carryInCents: 0,
  carryInMicros: 0,
  carryOutMicros: 0,
  lines: [{ seconds: 600 }],
};

test('an ordinary month needs no note', () => {
  expect(listLedgerNotes(LEDGER, 'paid')).toEqual([]);
});

test('a carry is explained in one sentence', () => {
  const ledger = { ...LEDGER, artistPoolCents: 2238, carryInCents: 1119 };

  expect(listLedgerNotes(ledger, 'paid')).toEqual([
    'The total includes $11.19 carried over, in full, from when you played nothing.',
  ]);
});

test('the fraction of a cent that a closed month leaves is traced to the next month', () => {
  const ledger = { ...LEDGER, adRevenueMicros: 164000, carryOutMicros: 4000 };

  expect(listLedgerNotes(ledger, 'free')).toEqual([
    'Your ads earned 16.4¢. Artists are paid in whole cents, so 0.4¢ moved to February.',
  ]);
});

test('a fraction from an earlier month is named', () => {
  const ledger = { ...LEDGER, adRevenueMicros: 16000, carryInMicros: 4000 };

  expect(listLedgerNotes(ledger, 'free')).toEqual([
    'Your ads earned 1.6¢, on top of 0.4¢ from before.',
  ]);
});

test('plays before the first payment of a month are explained', () => {
  const ledger = { ...LEDGER, status: 'open', artistPoolCents: 0 };

  expect(listLedgerNotes(ledger, 'paid')).toEqual([
    'Your next payment in January 2020 is split by these shares.',
  ]);
});

test.each([
  [4000, '0.4¢'],
  [9999, '0.99¢'],
  [50, 'under 0.01¢'],
])('%i micros are shown as %s', (amountMicros, expectedText) => {
  expect(formatMicros(amountMicros)).toBe(expectedText);
});

test.each([
  ['open', 'Estimate until Feb 4'],
  ['closed', 'Final'],
  ['paid', 'Final, paid out'],
])('the status %s is shown as "%s"', (status, expectedText) => {
  expect(formatStatus({ ...LEDGER, status })).toBe(expectedText);
});
