import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const LONG_BIO_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 5;

export function ArtistBio({ artist }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = artist.bio.length > LONG_BIO_LENGTH;
  const isCollapsed = isLong && !isExpanded;

  return (
    <>
      <SectionHeader title="About" />
      <Card style={styles.card}>
        {artist.bio !== '' && (
          <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
            {artist.bio}
          </Text>
        )}
        {isLong && (
          <Button
            variant="outlined"
            isCompact
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            {isExpanded ? 'Show less' : 'Read more'}
          </Button>
        )}
        <Text variant="caption" color="secondary">
          {artist.name} certified on{' '}
          {format(artist.humanCertifiedAt, 'MMM d, yyyy')} that their music is
          made by people.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: spacing.page },
  toggle: { alignSelf: 'flex-start' },
});
