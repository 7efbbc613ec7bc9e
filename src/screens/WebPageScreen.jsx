import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/me';
import { createWebLink } from '../api/webLinks';
import { DetailScreen } from '../components/nav/DetailScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { isPathAllowed } from '../components/web/websitePaths';
import { WebsiteView } from '../components/web/WebsiteView';
import { useSafeBottomInset } from '../hooks/useBottomInset';
import { refreshAccount } from '../realtime/accountSync';
import { openUrl } from '../utils/openUrl';

export function WebPageScreen({ navigation, route }) {
  const { path, title } = route.params;
  const me = useMe();
  const paddingBottom = useSafeBottomInset();
  const [currentPath, setCurrentPath] = useState(path);
  const [attempt, setAttempt] = useState({ number: 1, path });
  const browserOpening = useMutation({
    mutationFn: async pagePath => openUrl(await createWebLink(pagePath)),
  });

  useEffect(
    () => navigation.addListener('beforeRemove', refreshAccount),
    [navigation],
  );

  if (!isPathAllowed(path, me)) {
    return (
      <DetailScreen title={title}>
        <EmptyState
          icon={Globe}
          title="Not available in the app"
          message="Subscriptions can't be changed here."
          actionText="Go back"
          onAction={() => navigation.goBack()}
        />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={title}
      actions={
        <IconButton
          icon={ExternalLink}
          size={20}
          label="Open in browser"
          disabled={browserOpening.isPending}
          onPress={() => browserOpening.mutate(currentPath)}
        />
      }
    >
      <View style={[styles.page, { paddingBottom }]}>
        <WebsiteView
          key={attempt.number}
          path={attempt.path}
          onPathChange={setCurrentPath}
          onDownload={browserOpening.mutate}
          onRetry={() =>
            setAttempt({ number: attempt.number + 1, path: currentPath })
          }
        />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
