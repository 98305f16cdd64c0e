import { Banner, BottomSheet, Button, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportReport } from './useCircuitImport';
import type { TransferFailure } from './useTransferTask';

interface ImportReportSheetProps {
  report: ImportReport;
  /** Why the repairs were not saved. */
  failure: TransferFailure | null;
  isRepairing: boolean;
  onRepair: () => void;
  onFinish: () => void;
  onClose: () => void;
}

/** Names each file that failed and what each circuit lost, and offers the repairs of Wokwi projects. */
export function ImportReportSheet({
  report: { circuits, failures },
  failure,
  isRepairing,
  onRepair,
  onFinish,
  onClose,
}: ImportReportSheetProps): ReactElement {
  const { t } = useTranslation('fileTransfer');
  const { formatMessage } = useFormatters();
  const count = circuits.length;
  const title = count === 1 ? t('imported', { title: circuits[0].content.title }) : t('batch.title', { total: count });
  const footer = circuits.some(({ repair }) => repair) ? (
    <>
      <Text variant="caption" className="pb-1.5 text-center">
        {t('batch.repairHint')}
      </Text>
      <Button icon="tool" label={t('batch.repair')} isLoading={isRepairing} onPress={onRepair} />
      <Button variant="link" size="sm" label={t('batch.keep')} disabled={isRepairing} onPress={onFinish} />
    </>
  ) : (
    <Button label={t(count === 1 ? 'batch.open' : 'common:actions.done')} onPress={onFinish} />
  );

  return (
    <BottomSheet
      isOpen
      title={count === 0 ? t('errors.importTitle') : title}
      subtitle={failures.length > 0 ? t('batch.failed', { count: failures.length }) : undefined}
      banner={failure && <Banner tone="danger" message={failure.message} />}
      footer={footer}
      onClose={onClose}
    >
      <View className="gap-2">
        {failures.map(({ fileName, reason }, index) => (
          <Banner key={index} tone="danger" title={fileName} message={formatMessage(reason)} />
        ))}
        {circuits
          .filter(({ repair, notices }) => repair || notices.length > 0)
          .map(({ content, repair, notices }) => (
            <View key={content.id} className="gap-2">
              {count + failures.length > 1 && (
                <Text variant="label" role="heading" aria-level={3} className="pt-2">
                  {content.title}
                </Text>
              )}
              {notices.map((notice) => (
                <Banner key={notice.messageKey} tone="info" message={formatMessage(notice)} />
              ))}
              {repair?.faults.map((fault) => (
                <Banner key={fault.messageKey} tone="warning" message={formatMessage(fault)} />
              ))}
            </View>
          ))}
      </View>
    </BottomSheet>
  );
}
