import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useAttendance } from '../../api/attendance';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { createContentOptions } from '../moderation/createContentOptions';
import { ShareButton } from '../nav/ShareButton';
import { IconButton } from '../ui/IconButton';
import { openCalendarFile } from './showLinks';

/** The header buttons of Show Detail. */
export function ShowActions({ show }) {
  const { artistId } = useMe();
  const { acceptsChanges } = useAttendance(show);
  const title = `${show.artist.name} at ${show.venueName}`;

  function openMenu() {
    const artistOption = {
      icon: MicVocal,
      title: 'Go to artist',
      onPress: () => openScreen('Artist', { artistId: show.artist.id }),
    };
    const reportOptions =
      artistId === show.artist.id
        ? []
        : createContentOptions({
            targetType: 'show',
            targetId: show.id,
            title,
          });
    openOverlay('OptionSheet', { options: [artistOption, ...reportOptions] });
  }

  return (
    <>
      {acceptsChanges && (
        <IconButton
          icon={CalendarPlus}
          label="Add to calendar"
          onPress={() => openCalendarFile(show)}
        />
      )}
      <ShareButton path={`/shows/${show.id}`} title={title} />
      <IconButton
        icon={Ellipsis}
        label="More for this show"
        onPress={openMenu}
      />
    </>
  );
}
