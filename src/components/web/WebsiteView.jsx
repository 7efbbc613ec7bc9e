import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { useWebLink } from '../../api/webLinks';
import { services } from '../../services/registry';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { openUrl } from '../../utils/openUrl';
import { showSnackbar } from '../../utils/snackbar';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { getWebsitePath, isPathAllowed, isSignInPath } from './websitePaths';

// Other schemes, such as intent: and file:, can start arbitrary apps.
const EXTERNAL_URL_PATTERN = /^(https?|mailto|portside):/;

function PageSkeleton() {
  const backgroundColor = useColors().background;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="55%" height={34} />
        <SkeletonBlock width="80%" height={14} />
        <SkeletonBlock height={150} radius={radii.card} />
        <SkeletonBlock height={110} radius={radii.card} />
      </Skeleton>
    </View>
  );
}

function openExternalUrl(url) {
  if (EXTERNAL_URL_PATTERN.test(url)) {
    openUrl(url);
  }
}

/** Shows path, signed in. Links to other origins open outside the app. */
export function WebsiteView({ path, onPathChange, onDownload, onRetry }) {
  const { WebView } = services;
  const me = useMe();
  const isFocused = useIsFocused();
  const link = useWebLink(path);
  const [status, setStatus] = useState('loading');

  function shouldLoadUrl(url) {
    const requestedPath = getWebsitePath(url);
    if (requestedPath === null) {
      openExternalUrl(url);
      return false;
    }
    const isAllowed = isPathAllowed(requestedPath, me);
    if (!isAllowed) {
      showSnackbar("That page isn't available in the app.");
    }
    return isAllowed;
  }

  function handleLoad(url) {
    const loadedPath = getWebsitePath(url);
    if (loadedPath && !isSignInPath(loadedPath)) {
      onPathChange(loadedPath);
    }
    // Android reports a failed page as loaded too.
    setStatus(previous => (previous === 'failed' ? previous : 'loaded'));
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn't load the page"
        message="Check your connection and try again."
        actionText="Try again"
        onAction={onRetry}
      />
    );
  }
  return (
    <View style={styles.container}>
      <QueryView query={link} subject="the page" skeleton={<PageSkeleton />}>
        {url => (
          <>
            <WebView
              url={url}
              handlesBackButton={isFocused}
              shouldLoadUrl={shouldLoadUrl}
              onLoad={handleLoad}
              onError={() => setStatus('failed')}
              onDownload={fileUrl => onDownload(getWebsitePath(fileUrl))}
            />
            {status === 'loading' && <PageSkeleton />}
          </>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  skeleton: { gap: 16, padding: spacing.page },
});
