import { Component, type ReactNode } from 'react';

import type { Logger } from '../../services/logger';
import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = { logger: Logger; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Wraps one route, so that navigation keeps working when its screen throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError('screen.renderFailed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
