import { Component, type ReactNode } from 'react';

import { ServicesContext } from '../../services/ServicesContext';
import type { Services } from '../../services/types';

interface ErrorBoundaryProps {
  renderFallback(retryRender: () => void): ReactNode;
  onError?(error: Error): void;
  children: ReactNode;
}

/** Shows a fallback in place of children that fail to render, and sends a crash report. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as Services | null)?.crashReporter.reportError(error, 'render');
    this.props.onError?.(error);
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
