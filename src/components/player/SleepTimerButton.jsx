import Moon from 'lucide-react-native/icons/moon';
import { openOverlay } from '../../navigation/overlayStore';
import { setSleepTimer } from '../../playback/controller';
import { usePlayerStore } from '../../playback/stores';
import { ModeButton } from './TransportButtons';

const MINUTE_COUNTS = [5, 15, 30, 45, 60];

function openSleepOptions({ isActive }) {
  const options = [
    ...MINUTE_COUNTS.map(minuteCount => ({
      title: `${minuteCount} minutes`,
      onPress: () =>
        setSleepTimer({ endsAt: Date.now() + minuteCount * 60 * 1000 }),
    })),
    {
      title: 'End of this track',
      onPress: () => setSleepTimer({ isEndOfTrack: true }),
    },
  ];
  const cancelOption = {
    title: 'Turn off timer',
    isDestructive: true,
    onPress: () => setSleepTimer(null),
  };
  openOverlay('OptionSheet', {
    title: 'Stop playing after',
    options: isActive ? [...options, cancelOption] : options,
  });
}

export function SleepTimerButton() {
  const isActive = usePlayerStore(state => state.sleepTimer !== null);
  return (
    <ModeButton
      icon={Moon}
      label={isActive ? 'Sleep timer: on' : 'Sleep timer'}
      isActive={isActive}
      onPress={() => openSleepOptions({ isActive })}
    />
  );
}
