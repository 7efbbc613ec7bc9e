import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/me';
import { usePortReport } from '../api/portReports';
import { DetailScreen } from '../components/nav/DetailScreen';
import { formatWeek } from '../components/report/formatWeek';
import { Leaderboard } from '../components/report/Leaderboard';
import { ReportSummary } from '../components/report/ReportSummary';
import { WeekSwitcher } from '../components/report/WeekSwitcher';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryView } from '../components/ui/QueryView';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../components/ui/Skeleton';
import { radii, spacing } from '../theme/tokens';

const SECTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'leaderboard', label: 'Leaderboard' },
];

function ReportSkeleton() {
  return (
    <Skeleton>
      <View style={styles.skeletonCards}>
        <SkeletonBlock height={76} radius={radii.card} />
        <SkeletonBlock width={130} height={22} />
        <SkeletonBlock height={124} radius={radii.card} />
      </View>
      <SkeletonRows rowCount={4} isRound />
    </Skeleton>
  );
}

export function PortReportScreen({ route }) {
  const { port } = useMe();
  const [weekStart, setWeekStart] = useState(route.params?.weekStart);
  const [section, setSection] = useState('summary');
  const query = usePortReport({ portId: port.id, weekStart });
  const displayedWeekStart = query.data?.weekStart ?? weekStart;
  const Section = section === 'summary' ? ReportSummary : Leaderboard;

  return (
    <DetailScreen title="Port report">
      <ScreenScrollView onRefresh={query.refetch}>
        <PageTitle
          title={port.city}
          subtitle={
            displayedWeekStart ? formatWeek(displayedWeekStart) : 'This week'
          }
          action={<WeekSwitcher report={query.data} onChange={setWeekStart} />}
        />
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={setSection}
          style={styles.sections}
        />
        <QueryView
          query={query}
          subject="the report"
          skeleton={<ReportSkeleton />}
        >
          {report => <Section report={report} />}
        </QueryView>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.page },
  skeletonCards: {
    gap: spacing.section,
    marginVertical: 14,
    paddingHorizontal: spacing.page,
  },
});
