import { FadeIn } from '@blinkbench/mobile/components/ui';
import { Activity, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%', pointerEvents: 'box-none' },
  editingDock: { maxHeight: '66%' },
  hostPanel: { flexShrink: 1, pointerEvents: 'box-none' },
  // It stays mounted, so that it keeps its state.
  hiddenHostPanel: { display: 'none' },
  editPanel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});

interface PanelDockProps extends PropsWithChildren {
  /** Whether `children` and `instructions` take the place of `hostPanel`. */
  hasEditPanel: boolean;
  hostPanel: ReactNode;
  instructions: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Holds the panel at the bottom of the canvas. */
export function PanelDock({
  hasEditPanel,
  hostPanel,
  instructions,
  onHeightChange,
  children,
}: PanelDockProps): ReactElement {
  return (
    <View
      style={[styles.dock, hasEditPanel && styles.editingDock]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <Activity mode={hasEditPanel ? 'visible' : 'hidden'}>
        <FadeIn offsetY={24} style={styles.editPanel}>
          {hasEditPanel && instructions && (
            <View className="-mb-8 shrink-0 rounded-t-card bg-card">
              <View className="rounded-t-card border border-accent-line bg-accent-tint px-5 pb-9 pt-1.5">
                {instructions}
              </View>
            </View>
          )}
          {children}
        </FadeIn>
      </Activity>
      <View style={hasEditPanel ? styles.hiddenHostPanel : styles.hostPanel}>{hostPanel}</View>
    </View>
  );
}
