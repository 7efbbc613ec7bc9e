export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** 1119 becomes "$11.19". */
export function formatCents(amountCents) {
  return (amountCents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
}

/** (2, 'track') becomes "2 tracks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** 221 becomes "3:41", and 3700 becomes "1:01:40". */
export function formatClockTime(totalSeconds) {
  const seconds = padTwoDigits(Math.floor(totalSeconds % 60));
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const hours = Math.floor(totalSeconds / 3600);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** 45 becomes "45 s", 600 "10 min" and 15000 "4 h 10 min". */
export function formatDuration(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60);
  if (minutes === 0) {
    return `${Math.floor(totalSeconds)} s`;
  }
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${padTwoDigits(minutes % 60)} min`;
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Joins texts with dots. Without the marks, a right-to-left name would turn "0.9 MB" into "MB 0.9". */
export function joinDetails(...texts) {
  return texts
    .map(text =>
      RIGHT_TO_LEFT_LETTER.test(text)
        ? `${LEFT_TO_RIGHT_MARK}${text}${LEFT_TO_RIGHT_MARK}`
        : text,
    )
    .join(' · ');
}

export function formatPortName({ city, region, country }) {
  return `${city}, ${region && region !== city ? region : country}`;
}

/** 7100000 becomes "7.1 MB", in the decimal units that phones show for storage. */
export function formatBytes(byteCount) {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 1000) {
    return `${(megabytes / 1000).toFixed(1)} GB`;
  }
  return `${megabytes.toFixed(megabytes > 0 && megabytes < 100 ? 1 : 0)} MB`;
}
