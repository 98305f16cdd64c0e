import { PageHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConnectedView } from './ConnectedView';
import { HelpButton } from './help/HelpButton';
import { useLayoutSheets } from './layouts/useLayoutSheets';
import { useLineLog } from './log/useLineLog';
import { RoverCard } from './RoverCard';
import { AccessProblemView } from './scan/AccessProblemView';
import { ScanView } from './scan/ScanView';
import { useControlSession } from './useControlSession';

export function ControlScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useControlSession();
  const log = useLineLog(session.link);
  const accessProblem = useStore(session.store, (state) => state.accessProblem);
  const connection = useStore(session.store, (state) => state.connection);
  const { sheet, openPicker, openEditor } = useLayoutSheets(connection?.device.name);
  useEffect(
    () => session.store.subscribe((state) => state.connection && log.selectDevice(state.connection.device.id)),
    [session, log],
  );

  return (
    <>
      {connection && connection.status !== 'connecting' && !accessProblem ? (
        <ConnectedView
          session={session}
          connection={connection}
          log={log}
          onOpenPicker={openPicker}
          onEdit={openEditor}
        />
      ) : (
        <ScrollScreen contentClassName="max-w-[640px]">
          <PageHeader title={t('tabs.control')} trailing={<HelpButton />} />
          {(!accessProblem || accessProblem === 'unsupported') && <RoverCard />}
          {accessProblem ? (
            <AccessProblemView problem={accessProblem} onRetry={() => void session.startScan()} onEdit={openEditor} />
          ) : (
            <ScanView session={session} onEdit={openEditor} />
          )}
        </ScrollScreen>
      )}
      {sheet}
    </>
  );
}
