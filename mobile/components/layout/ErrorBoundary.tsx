import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { ScrollScreen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Navigates away from a screen that fails again on every retry. */
  onBack?: () => void;
}

function CrashScreen({ onRetry, onBack }: ErrorBoundaryProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen contentClassName="justify-center">
      <EmptyState mood="puzzled" title={t('errors.crashTitle')} message={t('errors.crashMessage')}>
        <Button icon="refresh-cw" label={t('actions.retry')} onPress={onRetry} />
        {onBack && <Button variant="link" label={t('actions.back')} onPress={onBack} />}
      </EmptyState>
    </ScrollScreen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />;
  }
}
