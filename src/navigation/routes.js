import { AlbumScreen } from '../screens/AlbumScreen';
import { ArtistScreen } from '../screens/ArtistScreen';
import { ArtistTracksScreen } from '../screens/ArtistTracksScreen';
import { BadgesScreen } from '../screens/BadgesScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { ChangePortScreen } from '../screens/ChangePortScreen';
import { ComposePostScreen } from '../screens/ComposePostScreen';
import { CrewBoardScreen } from '../screens/CrewBoardScreen';
import { CrewThreadScreen } from '../screens/CrewThreadScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { MyMoneyScreen } from '../screens/MyMoneyScreen';
import { PlaylistScreen } from '../screens/PlaylistScreen';
import { PortArtistsScreen } from '../screens/PortArtistsScreen';
import { PortReportScreen } from '../screens/PortReportScreen';
import { RecentTracksScreen } from '../screens/RecentTracksScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShowScreen } from '../screens/ShowScreen';
import { ShowsScreen } from '../screens/ShowsScreen';
import { TalkPostScreen } from '../screens/TalkPostScreen';
import { TalkScreen } from '../screens/TalkScreen';
import { TouringShowsScreen } from '../screens/TouringShowsScreen';
import { WebPageScreen } from '../screens/WebPageScreen';

/** Screens by route name. Metro evaluates a module when getComponent is first called. */
export const TAB_ROUTES = {
  Home: { getComponent: () => HomeScreen },
  Search: { getComponent: () => SearchScreen },
  Shows: { getComponent: () => ShowsScreen },
  Talk: { getComponent: () => TalkScreen },
  Library: { getComponent: () => LibraryScreen },
};

/** hidesBottomBars leaves the bottom edge to a composer or a form. */
export const DETAIL_ROUTES = {
  Album: { getComponent: () => AlbumScreen },
  Artist: { getComponent: () => ArtistScreen },
  ArtistTracks: { getComponent: () => ArtistTracksScreen },
  Badges: { getComponent: () => BadgesScreen },
  BlockedUsers: { getComponent: () => BlockedUsersScreen },
  ChangePort: { getComponent: () => ChangePortScreen, hidesBottomBars: true },
  ComposePost: { getComponent: () => ComposePostScreen, hidesBottomBars: true },
  CrewBoard: { getComponent: () => CrewBoardScreen, hidesBottomBars: true },
  CrewThread: { getComponent: () => CrewThreadScreen, hidesBottomBars: true },
  DeleteAccount: {
    getComponent: () => DeleteAccountScreen,
    hidesBottomBars: true,
  },
  Inbox: { getComponent: () => InboxScreen },
  Moderation: { getComponent: () => ModerationScreen },
  MyMoney: { getComponent: () => MyMoneyScreen },
  Playlist: { getComponent: () => PlaylistScreen },
  PortArtists: { getComponent: () => PortArtistsScreen },
  PortReport: { getComponent: () => PortReportScreen },
  RecentTracks: { getComponent: () => RecentTracksScreen },
  Settings: { getComponent: () => SettingsScreen },
  Show: { getComponent: () => ShowScreen, hidesBottomBars: true },
  TalkPost: { getComponent: () => TalkPostScreen, hidesBottomBars: true },
  TouringShows: { getComponent: () => TouringShowsScreen },
  WebPage: { getComponent: () => WebPageScreen, hidesBottomBars: true },
};
