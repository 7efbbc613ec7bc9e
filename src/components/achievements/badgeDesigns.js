import Anchor from 'lucide-react-native/icons/anchor';
import Award from 'lucide-react-native/icons/award';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { badgeColors } from '../../theme/badgeColors';

// Outlines are SVG paths in a 100 by 100 view box.
const WAVE_SAMPLE_COUNT = 144;

/** Joins pointCount points, clockwise from the top, each getRadius(angle, index) from the centre. */
function createPolarPath(pointCount, getRadius) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = getRadius(angle, index);
    const x = 50 + radius * Math.sin(angle);
    const y = 50 - radius * Math.cos(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

function createScallopPath(lobeCount, depth) {
  return createPolarPath(
    WAVE_SAMPLE_COUNT,
    angle => 46 - depth + depth * Math.cos(lobeCount * angle),
  );
}

function createStarPath(tipCount, innerRadius) {
  return createPolarPath(tipCount * 2, (angle, index) =>
    index % 2 === 0 ? 46 : innerRadius,
  );
}

const CIRCLE = createPolarPath(WAVE_SAMPLE_COUNT, () => 43);
const HEXAGON = createPolarPath(6, () => 46);
const ROUNDED_SQUARE =
  'M26 9h48q17 0 17 17v48q0 17-17 17H26Q9 91 9 74V26Q9 9 26 9Z';
const SHIELD = 'M50 5Q68 14 89 14V52Q89 82 50 95Q11 82 11 52V14Q32 14 50 5Z';

const DESIGNS = {
  topListener: {
    icon: Crown,
    color: badgeColors.gold,
    outline: createScallopPath(16, 2.6),
  },
  localArtists: { icon: Anchor, color: badgeColors.teal, outline: SHIELD },
  newArtists: {
    icon: Compass,
    color: badgeColors.blue,
    outline: createStarPath(8, 36),
  },
  minutes: {
    icon: Headphones,
    color: badgeColors.violet,
    outline: ROUNDED_SQUARE,
  },
  firstPlay: { icon: Disc3, color: badgeColors.coral, outline: CIRCLE },
  streak3: {
    icon: Flame,
    color: badgeColors.amber,
    outline: HEXAGON,
    caption: '3',
  },
  streak7: {
    icon: Flame,
    color: badgeColors.rust,
    outline: createPolarPath(7, () => 46),
    caption: '7',
  },
  streak30: {
    icon: Flame,
    color: badgeColors.crimson,
    outline: createStarPath(12, 39),
    caption: '30',
  },
  streak100: {
    icon: Flame,
    color: badgeColors.navy,
    outline: createStarPath(20, 40),
    caption: '100',
  },
  artists25: {
    icon: HeartHandshake,
    color: badgeColors.rose,
    outline: createScallopPath(8, 4),
  },
};

// The server can add a badge before the app is updated.
const DEFAULT_DESIGN = {
  icon: Award,
  color: badgeColors.teal,
  outline: CIRCLE,
};

/** Returns { icon, color, outline, caption? }. */
export function getBadgeDesign(badgeId) {
  return DESIGNS[badgeId] ?? DEFAULT_DESIGN;
}
