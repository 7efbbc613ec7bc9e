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
        ? 'This closes the reports and lets everyone play the track again.'
        : `This closes the reports and leaves the ${noun} as it is.`,
    },
    hide: {
      label: `Hide ${noun}`,
      outcome: `${typeName} hidden`,
      effect: `This hides the ${noun} from everyone until a moderator unhides it.`,
    },
    remove: {
      label: `Remove ${noun}`,
      outcome: `${typeName} removed`,
      effect:
        target?.type === 'displayName'
          ? 'This erases the name, and they have to choose another.'
          : `This erases the ${noun} for good. Replies to it stay.`,
    },
    suspend: {
      label: 'Suspend artist',
      outcome: 'Artist suspended',
      effect: `This hides all music and shows by ${ownerName}. They keep what they earned, and their transfers wait.`,
    },
    ban: {
      label: 'Ban author',
      outcome: 'Author banned',
      effect: `This erases the ${noun}, and ${ownerName} can't post until a moderator lifts the ban.`,
    },
    unhide: {
      label: `Unhide ${noun}`,
      outcome: `${typeName} unhidden`,
      effect: `This brings the ${noun} back for everyone.`,
    },
    reinstate: {
      label: 'Reinstate artist',
      outcome: 'Artist reinstated',
      effect: `This brings back music and shows by ${ownerName}, and transfers resume. Anything that a moderator hid stays hidden.`,
    },
    unban: {
      label: 'Lift ban',
      outcome: 'Ban lifted',
      effect: `This lets ${ownerName} post again.`,
    },
  }[action];
}
