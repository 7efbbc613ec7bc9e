import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';

/** An uncaught render error ends the process of a release build, and the music with it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your plays, downloads and drafts are safe."
          actionText="Try again"
          onAction={this.handleRetry}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
