import { markAwardsSeen, useAchievements } from '../../api/achievements';
import { openOverlay } from '../../navigation/overlayStore';
import { createStore } from '../../storage/createStore';

/** shownKeys covers the time until the server reports an award as seen. */
const useAwardStore = createStore({ shownKeys: [] });

// A Top 1% award that is won back keeps its id.
function getAwardKey({ id, earnedAt }) {
  return `${id}:${earnedAt}`;
}

/** Returns the badges that have unseen awards, each with only those awards. */
export function useNewBadges() {
  const badges = useAchievements().data?.badges ?? [];
  const shownKeys = useAwardStore(state => state.shownKeys);
  const isNew = award =>
    !award.isSeen && !shownKeys.includes(getAwardKey(award));
  return badges
    .map(badge => ({ ...badge, awards: badge.awards.filter(isNew) }))
    .filter(badge => badge.awards.length > 0);
}

export function showNewBadges(newBadges) {
  const awards = newBadges.flatMap(badge => badge.awards);
  openOverlay('BadgeAward', { badges: newBadges });
  useAwardStore.setState(({ shownKeys }) => ({
    shownKeys: [...shownKeys, ...awards.map(getAwardKey)],
  }));
  // After a failure the awards stay unseen, and are shown again after a restart.
  markAwardsSeen(awards.map(award => award.id)).catch(() => {});
}
