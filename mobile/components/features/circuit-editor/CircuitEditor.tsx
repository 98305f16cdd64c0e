import type { PartType } from '@blinkbench/engine/circuit';
import type { CanvasTarget } from '@blinkbench/engine/layout';
import {
  CircuitCanvas,
  type CircuitCanvasHandle,
  type CircuitCanvasProps,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import { FadeIn } from '@blinkbench/mobile/components/ui';
import { useViewShortcuts } from '@blinkbench/mobile/src/hooks/useViewShortcuts';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasHints } from './CanvasHints';
import { DraggedPartIcon } from './palette/DraggedPartIcon';
import { Palette } from './palette/Palette';
import { usePartPlacer } from './palette/usePartPlacer';
import { createPreviewStore } from './preview.store';
import { SelectionPanel } from './SelectionPanel';
import { applyShortcut } from './shortcuts';
import { useEditGestures } from './useEditGestures';
import { useEditor, type EditorOptions } from './useEditor';
import { useSelectionHighlight } from './useSelectionHighlight';

const styles = StyleSheet.create({
  panelDock: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%', pointerEvents: 'box-none' },
  editPanelDock: { maxHeight: '66%' },
  hostPanel: { flexShrink: 1, pointerEvents: 'box-none' },
  // It stays mounted, so that it keeps its state.
  hiddenHostPanel: { display: 'none' },
  editPanel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});

export interface CircuitEditorHandle {
  fitView: () => void;
  clearSelection: () => void;
}

export interface CircuitEditorProps extends EditorOptions, Pick<CircuitCanvasProps, 'live' | 'highlight' | 'tools'> {
  /** The parts that the palette offers. Defaults to all. */
  allowedParts?: readonly PartType[];
  isPaletteOpen: boolean;
  onPaletteOpenChange: (isOpen: boolean) => void;
  /** Called for a tap while `isReadOnly` is set. */
  onProbe?: (target: CanvasTarget | null) => void;
  /** The host's bottom panel. The palette, the inspector and the wiring panels take its place while they are open. */
  panel?: ReactNode;
  /** Stays in view above the wiring panels, while they hide `panel`. */
  instructions?: ReactNode;
  ref?: Ref<CircuitEditorHandle>;
}

/** A controlled editor for a schematic. It fills its parent. */
export const CircuitEditor = memo(function CircuitEditor(props: CircuitEditorProps): ReactElement {
  const { allowedParts, isReadOnly = false, onPaletteOpenChange, onProbe, live, highlight, panel, ref } = props;
  const viewRef = useRef<View>(null);
  const canvasRef = useRef<CircuitCanvasHandle>(null);
  const [previewStore] = useState(createPreviewStore);
  const [bottomInset, setBottomInset] = useState(0);
  const editor = useEditor(props);
  const { schematic, selection, setSelection } = editor;
  const placer = usePartPlacer(editor, previewStore, viewRef, canvasRef);
  const selectionHighlight = useSelectionHighlight(editor);
  const isPaletteOpen = props.isPaletteOpen && !isReadOnly;

  // The palette, and the host's panel for a new highlight, take the place of the selection's panel.
  const [shown, setShown] = useState({ isPaletteOpen, highlight });
  if (shown.isPaletteOpen !== isPaletteOpen || shown.highlight !== highlight) {
    setShown({ isPaletteOpen, highlight });
    if ((isPaletteOpen && !shown.isPaletteOpen) || (highlight && highlight !== shown.highlight)) setSelection(null);
  }

  const closePalette = useCallback(() => {
    if (isPaletteOpen) onPaletteOpenChange(false);
  }, [isPaletteOpen, onPaletteOpenChange]);
  const selectPart = useCallback(
    (componentId: string) => {
      closePalette();
      setSelection((current) =>
        current?.kind === 'pin' ? { ...current, picker: { componentId } } : { kind: 'component', componentId },
      );
    },
    [closePalette, setSelection],
  );
  const probePart = useMemo(
    () => onProbe && ((componentId: string) => onProbe({ kind: 'component', componentId })),
    [onProbe],
  );
  const editGestures = useEditGestures(editor, previewStore, canvasRef, closePalette);

  const closePanels = (): void => {
    closePalette();
    setSelection(null);
  };
  useViewShortcuts(viewRef, (key) => applyShortcut(editor, key), closePanels);
  useImperativeHandle(ref, () => ({
    fitView: () => canvasRef.current?.fitView(),
    clearSelection: () => setSelection(null),
  }));

  const hasEditPanel = selection !== null || isPaletteOpen;
  const isWiring = selection !== null && selection.kind !== 'component';
  const isBoardAllowed = allowedParts?.includes('uno') ?? true;
  return (
    <View ref={viewRef} collapsable={false} className="flex-1 overflow-hidden web:overflow-clip">
      <CircuitCanvas
        ref={canvasRef}
        previewStore={previewStore}
        schematic={schematic}
        live={live}
        highlight={selectionHighlight ?? highlight}
        bottomInset={bottomInset}
        tools={props.tools}
        editGestures={isReadOnly ? undefined : editGestures}
        onTapTarget={onProbe}
        onActivatePart={isReadOnly ? probePart : selectPart}
      />
      {!isReadOnly && (
        <CanvasHints
          schematic={schematic}
          isPaletteOpen={isPaletteOpen}
          bottomInset={bottomInset}
          onAddBoard={isBoardAllowed ? () => placer.placeInFreeSpot('uno') : undefined}
          onOpenPalette={() => onPaletteOpenChange(true)}
        />
      )}
      <View
        style={[styles.panelDock, hasEditPanel && styles.editPanelDock]}
        onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
      >
        {hasEditPanel && (
          <FadeIn offsetY={24} style={styles.editPanel}>
            {isWiring && props.instructions && (
              <View className="-mb-8 rounded-t-card bg-card">
                <View className="rounded-t-card border border-accent-line bg-accent-tint px-5 pb-9 pt-1.5">
                  {props.instructions}
                </View>
              </View>
            )}
            {selection ? (
              <SelectionPanel editor={editor} selection={selection} />
            ) : (
              <Palette allowedParts={allowedParts} placer={placer} onClose={closePalette} />
            )}
          </FadeIn>
        )}
        <View style={hasEditPanel ? styles.hiddenHostPanel : styles.hostPanel}>{panel}</View>
      </View>
      <DraggedPartIcon previewStore={previewStore} />
    </View>
  );
});
