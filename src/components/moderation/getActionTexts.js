import { getOwnerName, TARGET_TYPES } from './targets';

const RESTRICTING_ACTIONS = ['hide', 'remove', 'suspend', 'ban'];

/** A restricting action needs a reason, which the server mails to the owner. */
export function isRestrictingAction(action) {
  return RESTRICTING_ACTIONS.includes(action);
}

/**
 * Returns the button's label, the outcome that the log shows, and the effect
 * that the confirmation explains.
 *
 * @param {import('../../api/moderation').Target | null} target Null once staff deleted it.
 */
export function getActionTexts(action, target) {
  const typeName = target ? TARGET_TYPES[target.type].name : 'Content';
  const noun = typeName.toLowerCase();
  const ownerName = getOwnerName(target ?? {});
  const isHiddenTrack = target?.type === 'track' && target.isRestricted;

  return {
    dismiss: {
      label: 'Dismiss',
      outcome: 'Dismissed',
      effect: isHiddenTrack
        ? 'The reports are closed, and everyone can play the track again.'
        : `The reports are closed, and the ${noun} stays as it is.`,
    },
    hide: {
      label: `Hide ${noun}`,
      outcome: `${typeName} hidden`,
      effect: `The ${noun} disappears for everyone until a moderator unhides it.`,
    },
    remove: {
      label: `Remove ${noun}`,
      outcome: `${typeName} removed`,
      effect:
        target?.type === 'displayName'
          ? 'The name is erased, and they have to choose another.'
          : `The ${noun} is erased for good. Replies to it stay.`,
    },
    suspend: {
      label: 'Suspend artist',
      outcome: 'Artist suspended',
      effect: `All music and shows by ${ownerName} are hidden. They keep what they earned, and their transfers wait.`,
    },
    ban: {
      label: 'Ban author',
      outcome: 'Author banned',
      effect: `The ${noun} is erased, and ${ownerName} can't post until a moderator lifts the ban.`,
    },
    unhide: {
      label: `Unhide ${noun}`,
      outcome: `${typeName} unhidden`,
      effect: `The ${noun} comes back for everyone.`,
    },
    reinstate: {
      label: 'Reinstate artist',
      outcome: 'Artist reinstated',
      effect: `Music and shows by ${ownerName} come back, and transfers resume. Anything that a moderator hid stays hidden.`,
    },
    unban: {
      label: 'Lift ban',
      outcome: 'Ban lifted',
      effect: `${ownerName} can post again.`,
    },
  }[action];
}
