import { useReviewMedia } from '../api/moderation';
import { SheetForm } from '../components/form/SheetForm';
import { ReviewPlayback } from '../components/moderation/ReviewPlayback';
import { TargetSummary } from '../components/moderation/TargetSummary';
import { QueryView } from '../components/ui/QueryView';
import { Skeleton, SkeletonBlock } from '../components/ui/Skeleton';
import { radii } from '../theme/tokens';

/** Plays a reported track or ad for a moderator. */
export function ReviewPlayer({ target }) {
  const query = useReviewMedia(target);
  return (
    <SheetForm>
      <TargetSummary target={target} />
      <QueryView
        query={query}
        subject="the file"
        skeleton={
          <Skeleton>
            <SkeletonBlock height={160} radius={radii.card} />
          </Skeleton>
        }
      >
        {({ url }) => (
          <ReviewPlayback
            key={query.dataUpdatedAt}
            url={url}
            hasPicture={target.type === 'ad'}
            onRestart={() => query.refetch()}
          />
        )}
      </QueryView>
    </SheetForm>
  );
}
