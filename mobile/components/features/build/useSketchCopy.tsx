import { appendToTitle, type CircuitContent } from '@blinkbench/contracts/records';
import { Button, Dialog } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { listCircuitTitles, saveDraft } from '@blinkbench/mobile/src/services/drafts.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { findUnusedTitleNumber } from './list-entries';

interface SketchCopy {
  /** Opens a copy of `content` whose program is `source`. If there is an earlier copy, `dialog` offers that first. */
  copyAsSketch: (content: CircuitContent, source: string) => void;
  dialog: ReactNode;
}

export function useSketchCopy(onOpen: (circuitId: string) => void): SketchCopy {
  const { t } = useTranslation('build');
  const [prompt, setPrompt] = useState<{ sketch: CircuitContent; copyId: string; title: string }>();

  function formatTitle({ title }: CircuitContent, number: number): string {
    return appendToTitle(title, t('workbench:sketch.copySuffix') + (number > 1 ? ` ${number}` : ''));
  }

  function findCopyNumber(sketch: CircuitContent): number {
    return findUnusedTitleNumber([...listCircuitTitles().values()], (number) => formatTitle(sketch, number));
  }

  function openCopy(circuitId: string, title: string): void {
    setPrompt(undefined);
    onOpen(circuitId);
    showToast({ tone: 'accent', message: t('workbench:sketch.copied', { title }) });
  }

  function createCopy(sketch: CircuitContent): void {
    const circuitId = randomUUID();
    const title = formatTitle(sketch, findCopyNumber(sketch));
    saveDraft(circuitId, { ...sketch, title }, undefined).then(() => openCopy(circuitId, title), showSaveError);
  }

  function copyAsSketch(content: CircuitContent, source: string): void {
    const sketch = { ...content, program: { ...content.program, source } };
    const title = formatTitle(sketch, findCopyNumber(sketch) - 1);
    const copyId = [...listCircuitTitles()].find(([, candidate]) => candidate === title)?.[0];
    if (copyId === undefined) createCopy(sketch);
    else setPrompt({ sketch, copyId, title });
  }

  const dialog = prompt && (
    <Dialog
      isOpen
      icon="code"
      title={t('sketchCopy.title')}
      message={t('sketchCopy.message', { title: prompt.title })}
      onClose={() => setPrompt(undefined)}
    >
      <View className="gap-2">
        <Button label={t('sketchCopy.open')} onPress={() => openCopy(prompt.copyId, prompt.title)} />
        <Button variant="secondary" label={t('sketchCopy.create')} onPress={() => createCopy(prompt.sketch)} />
      </View>
    </Dialog>
  );
  return { copyAsSketch, dialog };
}
