import { formatCents } from '../../utils/format';
import {
  formatFollowingMonth,
  formatMicros,
  formatMonth,
} from './formatLedger';

function describeCarryIn({ carryInCents }) {
  return (
    carryInCents > 0 &&
    `The total includes ${formatCents(
      carryInCents,
    )} carried over, in full, from when you played nothing.`
  );
}

function describeAdFractions(ledger) {
  const { adRevenueMicros, carryInMicros, carryOutMicros } = ledger;
  if (adRevenueMicros === 0 || carryInMicros + carryOutMicros === 0) {
    return false;
  }
  const carryIn =
    carryInMicros > 0
      ? `, on top of ${formatMicros(carryInMicros)} from before`
      : '';
  const earnings = `Your ads earned ${formatMicros(
    adRevenueMicros,
  )}${carryIn}.`;
  if (carryOutMicros === 0) {
    return earnings;
  }
  const remainder = formatMicros(carryOutMicros);
  return ledger.status === 'open'
    ? `${earnings} Artists are paid in whole cents, so ${remainder} is kept until it adds up.`
    : `${earnings} Artists are paid in whole cents, so ${remainder} moved to ${formatFollowingMonth(
        ledger.month,
      )}.`;
}

function describeMissingRevenue(ledger, tier) {
  const hasMoney = ledger.artistPoolCents + ledger.adRevenueMicros > 0;
  if (hasMoney || ledger.lines.length === 0) {
    return false;
  }
  const monthName = formatMonth(ledger.month);
  if (ledger.status !== 'open') {
    return `No money arrived in ${monthName}, so there was nothing to split.`;
  }
  const source = tier === 'paid' ? 'payment' : 'ad';
  return `Your next ${source} in ${monthName} is split by these shares.`;
}

/** Returns a sentence for each figure of ledger that the 70% rule alone does not explain. */
export function listLedgerNotes(ledger, tier) {
  return [
    describeCarryIn(ledger),
    describeAdFractions(ledger),
    describeMissingRevenue(ledger, tier),
  ].filter(Boolean);
}
