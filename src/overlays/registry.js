import { ConfirmDialog } from './ConfirmDialog';
import { OptionSheet } from './OptionSheet';

/** Overlays by name. Metro evaluates each module when its function is first called. */
export const OVERLAYS = {
  ConfirmDialog: () => ConfirmDialog,
  OptionSheet: () => OptionSheet,
};
