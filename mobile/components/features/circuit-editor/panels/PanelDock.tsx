import { FadeIn } from '@blinkbench/mobile/components/ui';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%', pointerEvents: 'box-none' },
  // A selection's panel scrolls, whereas the palette and a close-up need their whole height.
  selectionDock: { maxHeight: '66%' },
  hostPanel: { flexShrink: 1, pointerEvents: 'box-none' },
  // It stays mounted, so that it keeps its state.
  hiddenHostPanel: { display: 'none' },
  editPanel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});

interface PanelDockProps extends PropsWithChildren {
  isHeightLimited: boolean;
  /** `instructions` and `children` take its place, if there are children. */
  hostPanel: ReactNode;
  instructions: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Holds the panel at the bottom of the canvas. */
export function PanelDock({
  isHeightLimited,
  hostPanel,
  instructions,
  onHeightChange,
  children,
}: PanelDockProps): ReactElement {
  const hasEditPanel = Boolean(children);
  return (
    <View
      style={[styles.dock, isHeightLimited && styles.selectionDock]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {hasEditPanel && (
        <FadeIn offsetY={24} style={styles.editPanel}>
          {instructions && (
            <View className="-mb-8 shrink-0 rounded-t-card bg-card">
              <View className="rounded-t-card border border-accent-line bg-accent-tint px-5 pb-9 pt-1.5">
                {instructions}
              </View>
            </View>
          )}
          {children}
        </FadeIn>
      )}
      <View style={hasEditPanel ? styles.hiddenHostPanel : styles.hostPanel}>{hostPanel}</View>
    </View>
  );
}
