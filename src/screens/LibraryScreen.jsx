import { StyleSheet, View } from 'react-native';
import { DownloadList } from '../components/downloads/DownloadList';
import { LikedTrackList } from '../components/library/LikedTrackList';
import { PlaylistList } from '../components/playlists/PlaylistList';
import { PageTitle } from '../components/ui/PageTitle';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { spacing } from '../theme/tokens';

const SECTIONS = [
  { value: 'liked', label: 'Liked', List: LikedTrackList },
  { value: 'playlists', label: 'Playlists', List: PlaylistList },
  { value: 'downloads', label: 'Downloads', List: DownloadList },
];

export function LibraryScreen({ route, navigation }) {
  const section = route.params?.section ?? 'liked';
  const { List } = SECTIONS.find(({ value }) => value === section);

  // The header scrolls with the list, which leaves room for rows at large text sizes.
  const header = (
    <View>
      <PageTitle title="Library" />
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
        style={styles.sections}
      />
    </View>
  );
  return <List header={header} />;
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.page, marginBottom: 8 },
});
