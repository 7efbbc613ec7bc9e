import { openOverlay } from '../../navigation/overlayStore';

export function openAiReport(track) {
  openOverlay('Report', {
    targetType: 'track',
    targetId: track.id,
    title: track.title,
  });
}
