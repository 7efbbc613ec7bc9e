import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DecisionList } from '../components/moderation/DecisionList';
import { ReportList } from '../components/moderation/ReportList';
import { RestrictionList } from '../components/moderation/RestrictionList';
import { DetailScreen } from '../components/nav/DetailScreen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { spacing } from '../theme/tokens';

const SECTIONS = [
  { value: 'reports', label: 'Reports', List: ReportList },
  { value: 'restrictions', label: 'Restricted', List: RestrictionList },
  { value: 'decisions', label: 'Log', List: DecisionList },
];

export function ModerationScreen() {
  const [sectionName, setSectionName] = useState('reports');
  const { List } = SECTIONS.find(({ value }) => value === sectionName);
  return (
    <DetailScreen title="Moderation Queue">
      <SegmentedControl
        options={SECTIONS}
        value={sectionName}
        onChange={setSectionName}
        style={styles.sections}
      />
      <List />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.page, marginTop: 4, marginBottom: 12 },
});
