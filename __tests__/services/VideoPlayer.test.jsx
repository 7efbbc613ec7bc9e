import { fireEvent, render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { VideoPlayer } from '../../src/services/VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

const VIDEO_URL = 'https://example.com/ad.mp4';

function renderVideo(props) {
  render(<VideoPlayer url={VIDEO_URL} isPaused={false} {...props} />);
  return screen.UNSAFE_getByType(Video);
}

test('url and isPaused reach the native view', () => {
  const video = renderVideo({ isPaused: true });

  expect(video.props).toMatchObject({
    source: { uri: VIDEO_URL },
    paused: true,
  });
});

test.each([
  ['progress', { currentTime: 2.5 }, 'onProgress', 2.5],
  ['load', { duration: 61.5 }, 'onDurationChange', 61.5],
  ['buffer', { isBuffering: true }, 'onBufferingChange', true],
  ['readyForDisplay', undefined, 'onBufferingChange', false],
])(
  'the %s event %j calls %s with %s',
  (eventName, event, propName, expectedValue) => {
    const listener = jest.fn();

    fireEvent(renderVideo({ [propName]: listener }), eventName, event);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  },
);

test.each([
  [false, 1],
  [true, 0],
])(
  'hasAudioFocus %s calls onInterruption %i times',
  (hasAudioFocus, expectedCount) => {
    const onInterruption = jest.fn();

    fireEvent(renderVideo({ onInterruption }), 'audioFocusChanged', {
      hasAudioFocus,
    });

    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  },
);
