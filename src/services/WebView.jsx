import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { useBackButton } from '../hooks/useBackButton';

// The library opens any URL outside this list itself, bypassing shouldLoadUrl.
const ALL_ORIGINS = ['*'];

/**
 * A web view that starts with no cookies.
 *
 * @param {object} props
 * @param {string} props.url
 * @param {boolean} props.handlesBackButton Android's back button steps through the history.
 * @param {(url: string) => boolean} props.shouldLoadUrl Runs before each navigation.
 * @param {(url: string) => void} props.onLoad
 * @param {() => void} props.onError
 * @param {(url: string) => void} props.onDownload iOS only. Android saves the file itself.
 */
export function WebView({
  url,
  handlesBackButton,
  shouldLoadUrl,
  onLoad,
  onError,
  onDownload,
}) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);

  const goBack = useCallback(() => webViewRef.current.goBack(), []);
  useBackButton(goBack, { isEnabled: handlesBackButton && canGoBack });

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      // With multiple windows, a target="_blank" link skips shouldLoadUrl on Android.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={() => onError()}
      // The website explains its own 4xx replies.
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= 500 && onError()
      }
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
