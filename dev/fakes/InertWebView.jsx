import { View } from 'react-native';

/** Loads nothing. A test reads its props and calls its handlers. */
export function InertWebView(props) {
  return <View aria-label="Web page" {...props} />;
}
