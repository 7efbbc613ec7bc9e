import { useEffect, useState } from 'react';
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

export function LibraryScreen({ route: { params } }) {
  const [section, setSection] = useState(params?.section ?? 'liked');
  // The tab bar passes no section, which keeps the one that was last shown.
  useEffect(() => {
    if (params?.section) {
      setSection(params.section);
    }
  }, [params]);
  const { List } = SECTIONS.find(({ value }) => value === section);

  // The header scrolls with the list, which leaves room for rows at large text sizes.
  const header = (
    <View>
      <PageTitle title="Library" />
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
    </View>
  );
  return <List header={header} />;
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.page, marginBottom: 8 },
});
