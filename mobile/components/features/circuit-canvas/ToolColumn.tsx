import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

/** Icon buttons at the bottom left of a view. Where the view is too short, the margin shrinks and then they scroll. */
export function ToolColumn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View pointerEvents="box-none" className="ml-3 justify-end py-0.5" style={style}>
      <View className="max-h-full rounded-full border border-line bg-card" style={SHADOWS.soft}>
        {/* The negative margin keeps the buttons' focus outline from being clipped. */}
        <ScrollView
          className="-m-1 grow-0"
          contentContainerClassName="p-1"
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
        >
          {children}
        </ScrollView>
      </View>
      <View pointerEvents="none" className="h-2.5 shrink" />
    </View>
  );
}
