import { useAchievements } from '../api/achievements';
import { AchievementsSkeleton } from '../components/achievements/AchievementsSkeleton';
import { BadgeGrid } from '../components/achievements/BadgeGrid';
import { ChallengeList } from '../components/achievements/ChallengeList';
import { ListeningHeatMap } from '../components/achievements/ListeningHeatMap';
import { StreakSummary } from '../components/achievements/StreakSummary';
import { useAwardPresentation } from '../components/achievements/useAwardPresentation';
import { DetailScreen } from '../components/nav/DetailScreen';
import { QueryView } from '../components/ui/QueryView';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionHeader } from '../components/ui/SectionHeader';

function Achievements({ streak, history, challenges, badges }) {
  const earnedCount = badges.filter(badge => badge.isEarned).length;
  return (
    <>
      <StreakSummary streak={streak} />
      <ListeningHeatMap history={history} goalSeconds={streak.goalSeconds} />
      <SectionHeader title="This week" subtitle="Resets Monday" />
      <ChallengeList challenges={challenges} />
      <SectionHeader
        title="Badges"
        subtitle={`${earnedCount} of ${badges.length} earned`}
      />
      <BadgeGrid badges={badges} />
    </>
  );
}

export function BadgesScreen() {
  const query = useAchievements();
  useAwardPresentation();
  return (
    <DetailScreen title="Badges & Streaks">
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView
          query={query}
          subject="your badges"
          skeleton={<AchievementsSkeleton />}
        >
          {achievements => <Achievements {...achievements} />}
        </QueryView>
      </ScreenScrollView>
    </DetailScreen>
  );
}
