import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {
  CrewBoardHeader,
  CrewBoardSkeleton,
} from '../components/crews/CrewBoardHeader';
import { CrewGate } from '../components/crews/CrewGate';
import { Discussion } from '../components/discussions/Discussion';
import { DetailScreen } from '../components/nav/DetailScreen';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { EmptyState } from '../components/ui/EmptyState';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

export function CrewBoardScreen({ route }) {
  const { artistId } = route.params;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <DetailScreen title="Crew Board">
      <CrewGate artistId={artistId} skeleton={<CrewBoardSkeleton />}>
        {board => (
          <Discussion
            discussion={{ parentType: 'crew', parentId: artistId }}
            layout="board"
            subject="the threads"
            placeholder="Start a thread"
            header={<CrewBoardHeader board={board} />}
            // The bottom bars are hidden here, and early tracks need their controls.
            accessory={!isKeyboardVisible && <MiniPlayer />}
            empty={
              <EmptyState
                icon={MessagesSquare}
                title="No threads yet"
                message="Start one below. Only the Crew can read it."
              />
            }
          />
        )}
      </CrewGate>
    </DetailScreen>
  );
}
