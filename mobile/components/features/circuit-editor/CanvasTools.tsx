import type { Component } from '@blinkbench/engine/circuit';
import { tidySchematic } from '@blinkbench/engine/wiring';
import { Button, IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { selectParts } from './selection';
import type { Editor } from './useEditor';

interface CanvasToolsProps extends PropsWithChildren {
  editor: Editor;
  bottomInset: number;
  /** Its identity must be stable. */
  onFitView: () => void;
}

/** The actions on the whole circuit, which float at the right edge, after the host's `children`. */
export function CanvasTools({ editor, bottomInset, onFitView, children }: CanvasToolsProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { schematic, setSelection } = editor;
  const [tidiedComponents, setTidiedComponents] = useState<Component[]>();
  const isTidied = tidiedComponents === schematic.components;
  useEffect(() => {
    if (isTidied) onFitView();
  }, [isTidied, onFitView]);

  const tidyCircuit = useLatestCallback((): void => {
    const result = tidySchematic(schematic);
    if (result.ok && JSON.stringify(result.schematic) === JSON.stringify(schematic)) {
      showToast({ message: t('tidy.unchanged') });
      return onFitView();
    }
    editor.applyEdit(result, t('tidy.done'));
    if (result.ok) setTidiedComponents(result.schematic.components);
  });

  // Without wires, a tip takes the rest of the row.
  const hasWires = schematic.wires.length > 0;
  return (
    <View
      pointerEvents="box-none"
      className={`absolute right-3 mb-3 items-center gap-2 ${hasWires ? 'flex-row' : 'flex-col'}`}
      style={{ bottom: bottomInset }}
    >
      {children}
      <View className="flex-row rounded-full border border-line bg-card" style={SHADOWS.soft}>
        {hasWires && (
          <Button
            size="sm"
            variant="ghost"
            icon="grid"
            className="gap-1.5 pl-3.5 pr-2"
            label={t('tidy.start')}
            onPress={tidyCircuit}
          />
        )}
        <IconButton
          variant="ghost"
          icon="check-square"
          label={t('group.start')}
          onPress={() => setSelection(selectParts([], true))}
        />
      </View>
    </View>
  );
}
