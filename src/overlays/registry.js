import { AddToPlaylist } from './AddToPlaylist';
import { ConfirmDialog } from './ConfirmDialog';
import { OptionSheet } from './OptionSheet';
import { PaidTierPrompt } from './PaidTierPrompt';
import { Player } from './Player';
import { PlaylistName } from './PlaylistName';
import { Queue } from './Queue';
import { TrackMenu } from './TrackMenu';

/** Overlays by name. Metro evaluates each module when its function is first called. */
export const OVERLAYS = {
  AddToPlaylist: () => AddToPlaylist,
  ConfirmDialog: () => ConfirmDialog,
  OptionSheet: () => OptionSheet,
  PaidTierPrompt: () => PaidTierPrompt,
  Player: () => Player,
  PlaylistName: () => PlaylistName,
  Queue: () => Queue,
  TrackMenu: () => TrackMenu,
};
