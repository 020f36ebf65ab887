import i18next from 'i18next';
import { Component, Suspense, type ReactNode } from 'react';
import { notifyError } from './notifications';

type LazyBoundaryProps = { fallback?: ReactNode; children: ReactNode };

/**
 * Suspense for a `lazy` component. If its download fails, `fallback` stays and a notification says
 * so; the route's error boundary would unmount the page and its typed input.
 */
export class LazyBoundary extends Component<LazyBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    notifyError(i18next.t('errors.partFailed'));
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.hasFailed ? fallback : <Suspense fallback={fallback}>{children}</Suspense>;
  }
}
