import { api } from './client';

/** @param {import('./schema').components['schemas']['NewReport']} report */
export function fileReport({ targetType, targetId, reason }) {
  if (targetType === 'track') {
    return api.post('/tracks/{trackId}/reports', {
      path: { trackId: targetId },
      body: { reason },
    });
  }
  return api.post('/reports', { body: { targetType, targetId, reason } });
}
