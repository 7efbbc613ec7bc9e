import { formatVenueTime } from '../shows/formatShow';

/** Uses the port's time zone, as the website's account page does. */
function formatBillingDate(timestamp, port) {
  return formatVenueTime(port, 'longDate', timestamp);
}

function describePaidTier({ subscription, port }) {
  const benefits = 'Unlimited listening and downloads.';
  if (!subscription) {
    return benefits;
  }
  const { willRenew, paidThrough } = subscription;
  const verb = willRenew ? 'Renews' : 'Ends';
  return `${benefits} ${verb} on ${formatBillingDate(paidThrough, port)}.`;
}

/** @param {import('../../api/me').Me} me */
export function getTierStatus(me) {
  const { tier, tierExpiresAt, port } = me;
  if (tier === 'paid') {
    return { title: 'Paid tier', description: describePaidTier(me) };
  }
  return {
    title: 'Free tier',
    description: tierExpiresAt
      ? `Your paid tier ended on ${formatBillingDate(
          tierExpiresAt,
          port,
        )}. Downloads stay locked until you renew.`
      : 'Short videos unlock listening time, and 70% of what they earn goes to your artists.',
  };
}
