import { copySerialLog, type LastRun } from '@blinkbench/mobile/components/features/simulation';
import { ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import type { OutputFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { convertTitleToBaseName } from '../output-files';
import { formatPlotCsv } from './plot-csv';
import { describeLineCount, listRunSeries } from './run-output';

interface LastRunSectionProps {
  title: string;
  lastRun: LastRun;
  onExport: (file: OutputFile) => void;
}

/** Renders nothing if the run neither printed nor plotted. */
export function LastRunSection({ title, lastRun, onExport }: LastRunSectionProps): ReactElement | null {
  const { t } = useTranslation('sharing');
  const series = listRunSeries(lastRun, t);
  if (series.length + lastRun.serialLines.length === 0) return null;

  function exportCsv(): void {
    const content = formatPlotCsv(t('run.timeHeading'), series);
    onExport({ name: `${convertTitleToBaseName(title)}.csv`, mimeType: 'text/csv', content });
  }

  return (
    <>
      <SectionLabel title={t('run:serial.lastRun')} />
      <ListGroup>
        {lastRun.serialLines.length > 0 && (
          <ListRow
            icon="terminal"
            title={t('run:serial.copy')}
            subtitle={describeLineCount(lastRun, t)}
            trailing={null}
            onPress={() => copySerialLog(lastRun.serialLines)}
          />
        )}
        {series.length > 0 && (
          <ListRow icon="activity" title={t('run.csv')} subtitle={t('run.csvHint')} value=".csv" onPress={exportCsv} />
        )}
      </ListGroup>
    </>
  );
}
