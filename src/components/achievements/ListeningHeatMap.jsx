import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatDuration } from '../../utils/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const DAYS_PER_WEEK = 7;
const COLUMN_WIDTH = 18;
const ROW_HEIGHT = 15;
const CELL_GAP = 3;
// A month label is wider than one column, so the last column cannot start one.
const LABEL_COLUMN_COUNT = 2;

/** Days that count towards a streak are clearly darker than days that fall short. */
function getIntensity({ seconds, isGoalMet }, goalSeconds) {
  if (!isGoalMet) {
    return 0.28;
  }
  return Math.min(0.55 + 0.1 * (seconds / goalSeconds), 1);
}

function DayCell({ day, index, goalSeconds, isToday }) {
  const colors = useColors();
  const hasPlays = day.seconds > 0;
  return (
    <Rect
      x={Math.floor(index / DAYS_PER_WEEK) * COLUMN_WIDTH + CELL_GAP / 2}
      y={(index % DAYS_PER_WEEK) * ROW_HEIGHT + CELL_GAP / 2}
      width={COLUMN_WIDTH - CELL_GAP}
      height={ROW_HEIGHT - CELL_GAP}
      rx={3.5}
      fill={hasPlays ? colors.primary : colors.onSurface}
      fillOpacity={hasPlays ? getIntensity(day, goalSeconds) : 0.08}
      stroke={isToday ? colors.onSurface : 'none'}
      strokeWidth={1.2}
    />
  );
}

function MonthLabels({ history, weekCount }) {
  const labels = history
    .map(({ date }, index) => ({
      date,
      column: Math.floor(index / DAYS_PER_WEEK),
    }))
    .filter(({ date }) => date.endsWith('-01'));
  return (
    <View style={styles.months}>
      {labels.map(({ date, column }) => (
        <Text
          key={date}
          variant="tabLabel"
          color="onSurfaceVariant"
          isFixedSize
          style={[
            styles.month,
            {
              left: `${
                (Math.min(column, weekCount - LABEL_COLUMN_COUNT) / weekCount) *
                100
              }%`,
            },
          ]}
        >
          {format(parseISO(date), 'MMM')}
        </Text>
      ))}
    </View>
  );
}

/** One column a week and one row a weekday. history starts on a Monday and ends today. */
export function ListeningHeatMap({ history, goalSeconds }) {
  const weekCount = Math.ceil(history.length / DAYS_PER_WEEK);
  const width = weekCount * COLUMN_WIDTH;
  const height = DAYS_PER_WEEK * ROW_HEIGHT;
  const goalDayCount = history.filter(day => day.isGoalMet).length;
  const label = `Streak history: you listened for ${formatDuration(
    goalSeconds,
  )} or more on ${goalDayCount} of the last ${history.length} days`;

  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <View style={{ aspectRatio: width / height }}>
        <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
          {history.map((day, index) => (
            <DayCell
              key={day.date}
              day={day}
              index={index}
              goalSeconds={goalSeconds}
              isToday={index === history.length - 1}
            />
          ))}
        </Svg>
      </View>
      <MonthLabels history={history} weekCount={weekCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, padding: 13, paddingBottom: 9 },
  months: { height: 14, marginTop: 4 },
  month: { position: 'absolute', marginLeft: 2 },
});
