import { findComponent, type PartType } from '@blinkbench/engine/circuit';
import type { CanvasTarget } from '@blinkbench/engine/layout';
import {
  CircuitCanvas,
  hasCloseUp,
  type CircuitCanvasHandle,
  type CircuitCanvasProps,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import { RetainedView } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useViewShortcuts } from '@blinkbench/mobile/src/hooks/useViewShortcuts';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { CanvasHints } from './CanvasHints';
import { CanvasTools } from './CanvasTools';
import { createConnectionSuggestion } from './connect/connection-suggestion';
import { useEditGestures } from './gestures/useEditGestures';
import { WireDragHint } from './gestures/WireDragHint';
import { useClipboard } from './group/useClipboard';
import { DraggedPartIcon } from './palette/DraggedPartIcon';
import { usePartPlacer } from './palette/usePartPlacer';
import { CloseUpPanel } from './panels/CloseUpPanel';
import { EditPanels } from './panels/EditPanels';
import { PanelDock, SIDE_INSET_PX } from './panels/PanelDock';
import { usePanelSubject } from './panels/usePanelSubject';
import { createPreviewStore } from './preview.store';
import { toggleSelectedPart } from './selection';
import { applyShortcut } from './shortcuts';
import { useEditor, type EditorOptions } from './useEditor';
import { useSelectionHighlight } from './useSelectionHighlight';

/** What a side panel must leave of the canvas. */
const MIN_CANVAS_WIDTH_PX = 260;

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
  /** The host's bottom panel. The palette, the inspector and the wiring panels replace it while they are open. */
  panel?: ReactNode;
  /** Stays in view above those panels, while they hide `panel`. */
  instructions?: ReactNode;
  /** Laid out over the part of the canvas that is above `panel`. */
  overlay?: ReactNode;
  /** A button that floats with the editor's own actions on the whole circuit. */
  canvasAction?: ReactNode;
  /** Set while `overlay` covers the canvas. */
  isCanvasHidden?: boolean;
  ref?: Ref<CircuitEditorHandle>;
}

/** A controlled editor for a schematic. It fills its parent. */
export function CircuitEditor(props: CircuitEditorProps): ReactElement {
  const { allowedParts, isReadOnly = false, onPaletteOpenChange, onProbe, live, highlight, panel, ref } = props;
  const { overlay, isCanvasHidden = false } = props;
  const viewRef = useRef<View>(null);
  const canvasRef = useRef<CircuitCanvasHandle>(null);
  const [previewStore] = useState(createPreviewStore);
  const [bottomInset, setBottomInset] = useState(0);
  const [hasSideRoom, setHasSideRoom] = useState(true);
  const { editor, selection } = useEditor(props);
  const { schematic, setSelection } = editor;
  const placer = usePartPlacer(editor, previewStore, viewRef, canvasRef);
  const clipboard = useClipboard(editor, editor.hasWiringHelp && !allowedParts);
  const isDraggingWire = useStore(previewStore, ({ wireDrag }) => wireDrag !== undefined);
  const isPaletteOpen = props.isPaletteOpen && !isReadOnly;

  // The palette, and the host's panel for a new highlight, replace the selection's panel.
  const [shown, setShown] = useState({ isPaletteOpen, highlight });
  if (shown.isPaletteOpen !== isPaletteOpen || shown.highlight !== highlight) {
    setShown({ isPaletteOpen, highlight });
    if ((isPaletteOpen && !shown.isPaletteOpen) || (highlight && highlight !== shown.highlight)) setSelection(null);
  }

  const [tappedId, setTappedId] = useState<string>();
  if (tappedId && !live) setTappedId(undefined);
  function probeTarget(target: CanvasTarget | null): void {
    setTappedId(target?.kind === 'component' ? target.componentId : undefined);
    onProbe?.(target);
  }
  const tappedComponent = tappedId ? findComponent(schematic, tappedId) : undefined;
  const closeUpPanel = live && tappedComponent && hasCloseUp(tappedComponent) && (
    <CloseUpPanel component={tappedComponent} live={live} onClose={() => probeTarget(null)} />
  );

  const closePalette = useLatestCallback(() => {
    if (isPaletteOpen) onPaletteOpenChange(false);
  });
  const activatePart = useLatestCallback((componentId: string) => {
    if (isReadOnly) return probeTarget({ kind: 'component', componentId });
    closePalette();
    if (selection?.kind === 'group') return setSelection(toggleSelectedPart(selection, componentId));
    setSelection(
      selection?.kind === 'pin' ? { ...selection, picker: { componentId } } : { kind: 'component', componentId },
    );
  });
  const editGestures = useEditGestures(editor, selection, previewStore, canvasRef, closePalette);

  const panelSubject = usePanelSubject(selection, isPaletteOpen);
  const isInspecting =
    panelSubject !== 'palette' && (panelSubject?.kind === 'component' || panelSubject?.kind === 'group');
  const isPanelAtSide = useIsWideLayout() && isInspecting;
  // In a wide layout, only a column at its right makes the canvas narrow.
  const isPanelOutside = isPanelAtSide && !hasSideRoom;
  const suggestion =
    editor.hasWiringHelp && isInspecting ? createConnectionSuggestion(editor.layout, panelSubject) : undefined;
  const isSuggestionCurrent = selection?.kind === 'component' && selection.componentId === suggestion?.componentId;
  const selectionHighlight = useSelectionHighlight(
    schematic,
    selection,
    isSuggestionCurrent ? suggestion.proposal : undefined,
  );
  const fitView = useLatestCallback(() => canvasRef.current?.fitView());
  // The hovered net is stale after an edit, and no longer tracked during a run.
  useEffect(() => previewStore.setState({ hover: undefined }), [previewStore, schematic, isReadOnly]);
  const closePanels = (): void => {
    closePalette();
    setSelection(null);
  };
  useViewShortcuts(viewRef, (key) => applyShortcut(editor, selection, clipboard, key), closePanels);
  useImperativeHandle(ref, () => ({
    fitView,
    clearSelection: () => setSelection(null),
  }));

  const isBoardAllowed = allowedParts?.includes('uno') ?? true;
  const isIdle = !isReadOnly && !isCanvasHidden && !panelSubject && !isDraggingWire;
  const hasTools = editor.hasWiringHelp && isIdle && (schematic.components.length > 1 || clipboard.partCount > 0);
  const dragHint = isDraggingWire && <WireDragHint schematic={schematic} previewStore={previewStore} />;
  return (
    <View
      ref={viewRef}
      collapsable={false}
      className={mergeClasses('flex-1 bg-canvas', !isPanelOutside && 'overflow-hidden web:overflow-clip')}
      onLayout={({ nativeEvent }) => setHasSideRoom(nativeEvent.layout.width >= SIDE_INSET_PX + MIN_CANVAS_WIDTH_PX)}
    >
      <RetainedView isVisible={!isCanvasHidden} className="flex-1 overflow-hidden web:overflow-clip">
        <CircuitCanvas
          ref={canvasRef}
          previewStore={previewStore}
          schematic={schematic}
          live={isCanvasHidden ? undefined : live}
          highlight={selectionHighlight ?? highlight}
          bottomInset={bottomInset}
          rightInset={isPanelAtSide && hasSideRoom ? SIDE_INSET_PX : 0}
          tools={props.tools}
          editGestures={isReadOnly ? undefined : editGestures}
          onTapTarget={probeTarget}
          onActivatePart={activatePart}
        />
      </RetainedView>
      {!isReadOnly && (
        <CanvasHints
          schematic={schematic}
          isPaletteOpen={isPaletteOpen}
          hasWiringHelp={editor.hasWiringHelp}
          bottomInset={bottomInset}
          onAddBoard={isBoardAllowed ? () => placer.addPart('uno') : undefined}
          onOpenPalette={() => onPaletteOpenChange(true)}
        />
      )}
      {!panelSubject && (
        <View pointerEvents="box-none" className="absolute inset-x-0 top-0" style={{ bottom: bottomInset }}>
          {overlay}
        </View>
      )}
      {hasTools && (
        <CanvasTools editor={editor} bottomInset={bottomInset} onFitView={fitView}>
          {props.canvasAction}
        </CanvasTools>
      )}
      <PanelDock
        isAtSide={isPanelAtSide}
        isOutside={isPanelOutside}
        isHeightLimited={panelSubject !== null && panelSubject !== 'palette'}
        hostPanel={panel}
        instructions={props.instructions}
        onHeightChange={setBottomInset}
      >
        {panelSubject ? (
          <EditPanels
            editor={editor}
            subject={panelSubject}
            suggestion={suggestion}
            clipboard={clipboard}
            allowedParts={allowedParts}
            placer={placer}
            onClose={closePalette}
          />
        ) : (
          dragHint || closeUpPanel
        )}
      </PanelDock>
      <DraggedPartIcon previewStore={previewStore} />
    </View>
  );
}
