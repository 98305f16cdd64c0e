import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState, Skeleton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { useDeferredComponents, type DeferredComponents } from './useDeferredComponents';

function DownloadScreen({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  if (!onRetry) {
    return (
      <ScrollScreen>
        <Skeleton className="h-12 w-48 rounded-full" />
        <Skeleton className="h-56 rounded-card" />
        <Skeleton className="h-32 rounded-card" />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen contentClassName="justify-center">
      <EmptyState mood="puzzled" title={t('errors.downloadTitle')} message={t('errors.downloadMessage')}>
        <Button icon="refresh-cw" label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** Returns a route that renders the selected component once it is downloaded. */
export function deferRoute<Props extends object>(
  selectComponent: (components: DeferredComponents) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredRoute(props: Props): ReactElement {
    const { components, retry } = useDeferredComponents();
    return components ? createElement(selectComponent(components), props) : <DownloadScreen onRetry={retry} />;
  };
}
