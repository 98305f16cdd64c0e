import { describeDiagnostic } from '@blinkbench/engine/diagnostics';
import { Banner, Icon, SpringPressable } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import type { Problems } from './useProblems';

/** Names the first warning of an active run, and opens its explanation. */
export function WarningRow({ problems, className }: { problems: Problems; className?: string }): ReactElement | null {
  const { t } = useTranslation('run');
  const { formatMessage } = useFormatters();
  const [diagnostic, ...otherDiagnostics] = problems.diagnostics;
  if (!diagnostic) return null;
  const title = formatMessage(describeDiagnostic(diagnostic));
  return (
    <SpringPressable
      pressedScale={0.98}
      aria-live="polite"
      className={className}
      onPress={() => problems.open(diagnostic)}
    >
      <Banner
        tone={diagnostic.severity === 'info' ? 'info' : 'warning'}
        className="min-h-11"
        message={otherDiagnostics.length > 0 ? t('problems.andMore', { title, total: otherDiagnostics.length }) : title}
        trailing={<Icon name="chevron-right" size={16} color="muted" />}
      />
    </SpringPressable>
  );
}
