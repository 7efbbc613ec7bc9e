import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { openScreen, openTab } from '../../navigation/actions';
import { formatCount } from '../../utils/format';
import { ShowListItem } from '../shows/ShowListItem';
import { EmptyState } from '../ui/EmptyState';
import { MenuItem } from '../ui/MenuItem';
import { SectionHeader } from '../ui/SectionHeader';
import { ReportTotals } from './ReportTotals';
import { TopArtists } from './TopArtists';

function PostListItem({ post }) {
  const replies = formatCount(post.replyCount, 'reply', 'replies');
  return (
    <MenuItem
      icon={MessageCircle}
      title={post.title}
      subtitle={[post.author?.displayName, replies].filter(Boolean).join(' · ')}
      onPress={() => openScreen('TalkPost', { postId: post.id })}
    />
  );
}

export function ReportSummary({ report }) {
  const isCurrentWeek = report.nextWeekStart === null;
  return (
    <>
      <ReportTotals report={report} />
      {report.topArtists.length > 0 ? (
        <>
          <SectionHeader
            title="Top artists"
            subtitle={`Most played in ${report.port.city}`}
          />
          <TopArtists entries={report.topArtists} />
        </>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={isCurrentWeek ? 'No plays yet this week' : 'A quiet week'}
          message={
            isCurrentWeek
              ? 'Play a track for 30 seconds to start the chart.'
              : `Nobody in ${report.port.city} played music that week.`
          }
          actionText="Find music"
          onAction={isCurrentWeek && (() => openTab('Search'))}
        />
      )}
      {report.shows.length > 0 && (
        <SectionHeader title="Shows" subtitle="The week's hottest" />
      )}
      {report.shows.map(show => (
        <ShowListItem key={show.id} show={show} />
      ))}
      {report.newPosts.length > 0 && (
        <SectionHeader
          title="New in Local Talk"
          onAction={() => openTab('Talk')}
        />
      )}
      {report.newPosts.map(post => (
        <PostListItem key={post.id} post={post} />
      ))}
    </>
  );
}
