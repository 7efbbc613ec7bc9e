import { getLockReason } from './rules';

const LOCK_TEXTS = {
  lapsed: {
    label: 'Locked until you renew',
    message: 'Your paid tier has ended. Renew it to play your downloads.',
  },
  hidden: {
    label: 'Hidden by moderation',
    message: "This track is hidden by moderation, so it can't be played.",
  },
  removed: {
    label: 'No longer available',
    message: 'The artist has taken this track down.',
  },
  crewOnly: {
    label: 'For Crew members only',
    message: "This early track needs a place in the artist's Crew.",
  },
};

/** Returns the restriction of a locked download, as useTrackRestriction does, or null. */
export function getLockRestriction(download) {
  const lockReason = getLockReason(download);
  return lockReason && { isLocked: true, ...LOCK_TEXTS[lockReason] };
}
