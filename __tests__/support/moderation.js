import { fixtures } from './runtime';

export async function fileReports({ targetType, targetId }, reportCount = 1) {
  for (let index = 0; index < reportCount; index++) {
    const reporter = await fixtures.createListener();
    await fixtures.callApi(reporter, 'POST', '/reports', {
      targetType,
      targetId,
      reason: 'Sounds wrong',
    });
  }
}

export function createModerator(fields) {
  return fixtures.createListener({
    role: 'moderator',
    displayName: 'Mo',
    ...fields,
  });
}

export async function recordDecision(decision) {
  const moderator = await createModerator();
  return fixtures.callApi(moderator, 'POST', '/moderation/decisions', {
    reason: 'Against the rules.',
    ...decision,
  });
}
