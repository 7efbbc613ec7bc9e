import ChartColumn from 'lucide-react-native/icons/chart-column';
import { openScreen } from '../../navigation/actions';
import { formatDuration } from '../../utils/format';
import { ArtistListItem } from '../artists/ArtistListItem';
import { formatWeek } from '../report/formatWeek';
import { MenuItem } from '../ui/MenuItem';
import { SectionHeader } from '../ui/SectionHeader';

/** teaser is null when the port has had no play this week or last week. */
export function PortReportSection({ port, teaser }) {
  const openReport = () =>
    openScreen('PortReport', { weekStart: teaser?.weekStart });

  return (
    <>
      <SectionHeader
        title="Port report"
        subtitle={teaser ? formatWeek(teaser.weekStart) : 'This week'}
        actionText="Read"
        onAction={openReport}
      />
      {teaser ? (
        <ArtistListItem
          artist={teaser.topArtist.artist}
          title={`${teaser.topArtist.artist.name} is no. 1`}
          subtitle={`${formatDuration(teaser.topArtist.seconds)} played in ${
            port.city
          }`}
          onPress={openReport}
        />
      ) : (
        <MenuItem
          icon={ChartColumn}
          title="The chart is wide open"
          subtitle={`Your next play picks ${port.city}'s no. 1.`}
          onPress={openReport}
        />
      )}
    </>
  );
}
