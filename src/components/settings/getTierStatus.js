import { format } from 'date-fns/format';

function formatDate(timestamp) {
  return format(timestamp, 'MMMM d, yyyy');
}

/** @param {import('../../api/me').Me} me */
export function getTierStatus({ tier, tierExpiresAt }) {
  if (tier === 'paid') {
    return {
      title: 'Paid tier',
      description: `Unlimited listening and downloads, active through ${formatDate(
        tierExpiresAt,
      )}.`,
    };
  }
  return {
    title: 'Free tier',
    description: tierExpiresAt
      ? `Your paid tier ended on ${formatDate(
          tierExpiresAt,
        )}. Downloads stay locked until you renew.`
      : 'Short videos unlock listening time, and 70% of what they earn goes to your artists.',
  };
}
