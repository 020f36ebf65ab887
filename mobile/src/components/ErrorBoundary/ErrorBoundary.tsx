import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TriangleAlert } from '../Icon/icons';
import { StackScreen } from '../Layout/StackScreen';
import { EmptyState } from '../Placeholder/EmptyState';

type Props = { onError: (error: Error) => void; children: ReactNode };
type State = { hasError: boolean };

/** Reports a render error, and lets the user continue with freshly mounted children. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onContinue={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="paused"
        title={t('error.crashTitle')}
        message={t('error.crashMessage')}
        action={{ label: t('common.continue'), onPress: onContinue }}
      />
    </StackScreen>
  );
}
