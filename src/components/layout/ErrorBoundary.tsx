import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';

interface Props {
  /** Leaves what broke. Without it, the way back is to start the children afresh. */
  onLeave?(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { broken: boolean }> {
  state = { broken: false };

  static getDerivedStateFromError = () => ({ broken: true });

  private leave = () => {
    this.props.onLeave?.();
    this.setState({ broken: false });
  };

  render() {
    if (!this.state.broken) return this.props.children;
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          hint="Everything you saved is safe."
        />
        <Button label="Go back" onPress={this.leave} />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.page, backgroundColor: colors.page },
});
