import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { AppBar } from './AppBar';
import { ScreenFrame } from './ScreenFrame';
import { ErrorState } from './StateViews';

interface BoundaryState {
  hasError: boolean;
}

/** Confines a rendering error to one screen, so that the others can still lock a secret. */
export class ErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return (
    <ScreenFrame header={<AppBar title={null} onBack={onBack} />}>
      <ErrorState
        title="This screen stopped working"
        message="The links you’ve created aren’t affected."
        onRetry={onRetry}
      />
    </ScreenFrame>
  );
}
