import { AddToPlaylist } from './AddToPlaylist';
import { AdGate } from './AdGate';
import { BadgeAward } from './BadgeAward';
import { BadgeDetails } from './BadgeDetails';
import { ConfirmDialog } from './ConfirmDialog';
import { DecisionSheet } from './DecisionSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { OptionSheet } from './OptionSheet';
import { PaidTierPrompt } from './PaidTierPrompt';
import { Player } from './Player';
import { PlaylistName } from './PlaylistName';
import { ProfileMenu } from './ProfileMenu';
import { Queue } from './Queue';
import { ReportSheet } from './ReportSheet';
import { ReviewPlayer } from './ReviewPlayer';
import { SponsorVideo } from './SponsorVideo';
import { TrackMenu } from './TrackMenu';

/** Overlays by name. Metro evaluates each module when its function is first called. */
export const OVERLAYS = {
  AddToPlaylist: () => AddToPlaylist,
  AdGate: () => AdGate,
  BadgeAward: () => BadgeAward,
  BadgeDetails: () => BadgeDetails,
  ConfirmDialog: () => ConfirmDialog,
  Decision: () => DecisionSheet,
  DisplayName: () => DisplayNameSheet,
  OptionSheet: () => OptionSheet,
  PaidTierPrompt: () => PaidTierPrompt,
  Player: () => Player,
  PlaylistName: () => PlaylistName,
  ProfileMenu: () => ProfileMenu,
  Queue: () => Queue,
  Report: () => ReportSheet,
  ReviewPlayer: () => ReviewPlayer,
  SponsorVideo: () => SponsorVideo,
  TrackMenu: () => TrackMenu,
};
