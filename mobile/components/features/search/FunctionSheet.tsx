import { findLibraryFunction, listParameterLabels } from '@blinkbench/engine/code-assist';
import { runTask } from '@blinkbench/engine/grading';
import { CodeBlock } from '@blinkbench/mobile/components/features/markdown';
import { BottomSheet, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import type { SearchEntry } from './search-index';

/** What a library function does, the header that declares it, and the ways to call it. */
export function FunctionSheet({ entry, onClose }: { entry: SearchEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation('search');
  const { header, signatures } = runTask(findLibraryFunction(entry.id));
  const [className, memberName] = entry.id.split('.');
  const needsObject = memberName !== undefined && entry.title === entry.id;
  const callee = needsObject ? `${t('objectName')}.${memberName}` : entry.title;
  const declaredName = memberName === className ? ` ${t('objectName')}` : '';
  const calls = signatures.map((signature) => `${callee}${declaredName}(${listParameterLabels(signature).join(', ')})`);
  return (
    <BottomSheet isOpen title={entry.title} onClose={onClose}>
      <Text>{entry.subtitle}</Text>
      <CodeBlock source={[...(header ? [`#include <${header}>`, ''] : []), ...new Set(calls)].join('\n')} />
      {needsObject && <Text variant="caption">{t('objectNote', { className })}</Text>}
      {calls.some((call) => call.includes('[')) && <Text variant="caption">{t('optionalNote')}</Text>}
    </BottomSheet>
  );
}
