import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState, OverlayProvider, Screen } from '@/design';
import { i18n } from '@/i18n';

interface ErrorBoundaryProps {
  /** Adds a button that leaves the failed screen. */
  onLeave?: () => void;
  children: ReactNode;
}

/** Replaces children that threw while rendering with a message, and mounts them again on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { children, onLeave } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    // The outermost boundary is above the app's OverlayProvider, which buttons need.
    return (
      <OverlayProvider>
        <Screen>
          <EmptyState
            isCompact
            icon={CircleAlert}
            tone="danger"
            title={i18n.t('crash.title')}
            message={i18n.t('crash.message')}
            action={{
              label: i18n.t('crash.reload'),
              onPress: () => this.setState({ hasError: false }),
            }}
            secondaryAction={onLeave && { label: i18n.t('crash.leave'), onPress: onLeave }}
          />
        </Screen>
      </OverlayProvider>
    );
  }
}
