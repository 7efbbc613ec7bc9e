const POST_REASONS = [
  'Spam or a scam',
  'Harassment or hate',
  'Sexual or violent content',
  "Someone's private information",
];

/** The heading and the preset reasons of the report sheet, by target type. */
export const REPORT_FORMS = {
  track: {
    heading: 'Report AI',
    question: 'What makes you think it was made by AI?',
    reasons: [
      'The vocals sound generated',
      'The music sounds generated',
      "It imitates a real artist's voice",
      'The artist says they used AI',
    ],
  },
  talkPost: { heading: 'Report post', reasons: POST_REASONS },
  message: { heading: 'Report message', reasons: POST_REASONS },
  show: {
    heading: 'Report show',
    reasons: [
      "The show isn't real",
      'Wrong date or venue',
      'Suspicious ticket link',
      'Offensive content',
    ],
  },
  displayName: {
    heading: 'Report name',
    reasons: [
      'Offensive or hateful',
      'Pretends to be someone else',
      'Spam or advertising',
    ],
  },
  artist: {
    heading: 'Report profile',
    reasons: [
      'Offensive name, picture or bio',
      'Pretends to be another artist',
      'Spam or a scam',
    ],
  },
  ad: {
    heading: 'Report ad',
    reasons: [
      'Misleading or a scam',
      'Offensive content',
      'Not suitable for all ages',
      "The video doesn't play",
    ],
  },
};

export const OTHER_REASON = 'Something else';

// The server accepts 500 characters, which include the preset reason.
export const DETAILS_MAX_LENGTH = 400;

export function joinReason({ presetReason, details }) {
  const parts = [presetReason !== OTHER_REASON && presetReason, details.trim()];
  return parts.filter(Boolean).join(': ');
}
