import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRestrictions } from '../../api/moderation';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { CardsSkeleton } from './CardsSkeleton';
import { TargetCard } from './TargetCard';
import { getTargetKey, TARGET_TYPES } from './targets';

const RESTRICTABLE_TYPES = ['track', 'artist', 'user', 'show', 'ad'];

export function RestrictionList() {
  const [targetType, setTargetType] = useState('track');
  const query = useRestrictions(targetType);
  const { name, icon, restriction } = TARGET_TYPES[targetType];
  const subject = `${restriction} ${name}s`.toLowerCase();

  return (
    <QueryList
      query={query}
      subject={subject}
      skeleton={<CardsSkeleton height={140} />}
      keyExtractor={getTargetKey}
      renderItem={({ item }) => <TargetCard {...item} />}
      ListHeaderComponent={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {RESTRICTABLE_TYPES.map(type => (
            <Chip
              key={type}
              isSelected={type === targetType}
              onPress={() => setTargetType(type)}
            >
              {`${TARGET_TYPES[type].name}s`}
            </Chip>
          ))}
        </ScrollView>
      }
      empty={
        <EmptyState
          icon={icon}
          title={`No ${subject}`}
          message="What moderators restrict is listed here, so that you can undo it."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: spacing.page, paddingBottom: 12 },
});
