import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCurrentMonth } from '../../api/ledgers';
import { formatCents } from '../../utils/format';

const MICROS_PER_CENT = 10000;

/** "2027-01" becomes "January", or "January 2027" ("Jan 2027" if isShort) in another year. */
export function formatMonth(month, { isShort } = {}) {
  const isCurrentYear = month.slice(0, 4) === getCurrentMonth().slice(0, 4);
  const patternWithYear = isShort ? 'MMM yyyy' : 'MMMM yyyy';
  return format(parseISO(month), isCurrentYear ? 'MMMM' : patternWithYear);
}

export function formatFollowingMonth(month) {
  return format(addMonths(parseISO(month), 1), 'MMMM');
}

export function formatCloseDate({ closesAt }) {
  const utcDate = new Date(closesAt).toISOString().slice(0, 10);
  return format(parseISO(utcDate), 'MMM d');
}

/** 4000 becomes "0.4¢". It rounds down, so that 9999 is not shown as a whole cent. */
export function formatMicros(amountMicros) {
  const cents = Math.floor((amountMicros * 100) / MICROS_PER_CENT) / 100;
  return cents === 0 && amountMicros > 0 ? 'under 0.01¢' : `${cents}¢`;
}

export function formatShare(shareRatio) {
  return shareRatio < 0.01 ? '<1%' : `${Math.round(shareRatio * 100)}%`;
}

/** True if ads have earned money for artists, but not yet a whole cent. */
function isPoolBelowOneCent(ledger) {
  return ledger.artistPoolCents === 0 && ledger.carryOutMicros > 0;
}

export function formatPool(ledger) {
  return isPoolBelowOneCent(ledger)
    ? '<1¢'
    : formatCents(ledger.artistPoolCents);
}

export function formatStatus(ledger) {
  if (ledger.status === 'open') {
    return `Estimate until ${formatCloseDate(ledger)}`;
  }
  return ledger.status === 'paid' ? 'Final, paid out' : 'Final';
}
