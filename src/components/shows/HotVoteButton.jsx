import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';
import { useAttendance } from '../../api/attendance';
import { formatCount, formatNumber } from '../../utils/format';
import { Button } from '../ui/Button';

export function HotVoteButton({ show: savedShow, variant, style, ...props }) {
  const { show, acceptsChanges, toggleHotVote } = useAttendance(savedShow);
  const voteCountText = formatCount(show.hotVotes, 'vote');
  return (
    <Button
      role="checkbox"
      aria-checked={show.hasHotVote}
      label={`Hot vote for ${show.artist.name}, ${voteCountText}`}
      variant={variant ?? (show.hasHotVote ? 'tonal' : 'outlined')}
      icon={Flame}
      isIconFilled={show.hasHotVote}
      iconColor={show.hasHotVote && acceptsChanges ? 'primary' : undefined}
      isCompact
      disabled={!acceptsChanges}
      onPress={toggleHotVote}
      style={[styles.button, style]}
      {...props}
    >
      {formatNumber(show.hotVotes)}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64, paddingHorizontal: 13 },
});
