import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { isDatedChallenge, type WindowStatus } from '../challenge-schedule';

/** Shows the dates of a dated challenge, in the device's time zone. */
export function WindowBanner({
  challenge,
  status,
}: {
  challenge: CircuitChallenge;
  status: WindowStatus;
}): ReactElement | null {
  const { t } = useTranslation('challenges', 'window');
  const { formatDateTime } = useFormatters();
  if (!isDatedChallenge(challenge)) return null;

  const lines = (['startsAt', 'endsAt'] as const).flatMap((field) => {
    const timestamp = challenge[field];
    return timestamp === null ? [] : t(field, { date: formatDateTime(timestamp) });
  });
  const isOpen = status === 'open';
  return (
    <Banner
      tone={isOpen ? 'info' : 'warning'}
      icon={isOpen ? 'calendar' : 'lock'}
      title={t(`${status}.title`)}
      message={lines.join('\n')}
    />
  );
}
