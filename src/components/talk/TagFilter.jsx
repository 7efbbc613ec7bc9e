import { StyleSheet } from 'react-native';
import { usePopularTags } from '../../api/talk';
import { spacing } from '../../theme/tokens';
import { Carousel } from '../ui/Carousel';
import { Chip } from '../ui/Chip';

/** selectedTag is null for all posts. */
export function TagFilter({ selectedTag, onChange }) {
  const popularTags = usePopularTags().data ?? [];
  // The selected tag stays listed after its last post is deleted.
  const tags = [...new Set([null, ...popularTags, selectedTag])];
  return (
    tags.length > 1 && (
      <Carousel contentContainerStyle={styles.content}>
        {tags.map(tag => (
          <Chip
            key={tag ?? ''}
            label={tag ? `Posts tagged ${tag}` : 'All posts'}
            isSelected={tag === selectedTag}
            onPress={() => onChange(tag)}
          >
            {tag ?? 'All'}
          </Chip>
        ))}
      </Carousel>
    )
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: spacing.page, paddingBottom: 14 },
});
