export { subscribeToChannel } from './channels';
export { sendFrame } from './socket';
export { useChannel } from './useChannel';
