import { ConfirmDialog } from './ConfirmDialog';
import { OptionSheet } from './OptionSheet';
import { PaidTierPrompt } from './PaidTierPrompt';
import { Queue } from './Queue';

/** Overlays by name. Metro evaluates each module when its function is first called. */
export const OVERLAYS = {
  ConfirmDialog: () => ConfirmDialog,
  OptionSheet: () => OptionSheet,
  PaidTierPrompt: () => PaidTierPrompt,
  Queue: () => Queue,
};
