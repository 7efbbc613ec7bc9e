// The server's limits and normalization, from portside/discussions and portside/common/text.py.
import { formatCount } from '../utils/format';

export const MESSAGE_MAX_LENGTH = 2000;
export const POST_TITLE_MAX_LENGTH = 120;
export const POST_BODY_MAX_LENGTH = 5000;
const TAG_MAX_LENGTH = 30;
export const MAX_TAG_COUNT = 3;

export function cleanText(text) {
  return text.replace(/\r\n/g, '\n').trim();
}

export function cleanLine(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Counts code points, as Python does. String.length counts an emoji twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns a message for the user if cleanedText exceeds maxLength. */
export function findLengthError(cleanedText, maxLength) {
  const excessCount = countCharacters(cleanedText) - maxLength;
  return excessCount > 0
    ? `${formatCount(excessCount, 'character')} too long.`
    : undefined;
}

function normalizeTag(tag) {
  return cleanLine(tag.normalize('NFKC').toLowerCase()).replace(/^[# ]+/, '');
}

/** Returns tags plus the distinct tags in text, such as "#Gear #venues" or "gear, venues". */
export function mergeTags(tags, text) {
  const typedTags = text.split(/,|\s#/).map(normalizeTag).filter(Boolean);
  return [...new Set([...tags, ...typedTags])];
}

/** Returns a message for the user unless tags is valid for a post. */
export function findTagsError(tags) {
  if (tags.length === 0) {
    return 'Add at least one tag.';
  }
  if (tags.length > MAX_TAG_COUNT) {
    return `Use at most ${MAX_TAG_COUNT} tags. Remove one to add another.`;
  }
  if (tags.some(tag => countCharacters(tag) > TAG_MAX_LENGTH)) {
    return `Keep each tag to ${TAG_MAX_LENGTH} characters or fewer.`;
  }
}
