import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

const ScreenError = ({ resetErrorBoundary }) => (
  <Screen>
    <EmptyState
      icon="alert-circle-outline"
      title="This screen ran into a problem"
      message="You can still make and answer calls."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  </Screen>
);

/** Confines a render error to one screen, so that the call screen survives it. */
export const ScreenErrorBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>
);
