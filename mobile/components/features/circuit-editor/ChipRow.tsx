import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** A row of chips in a panel. It scrolls from edge to edge on a phone, and wraps where the pointer may be a mouse. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const isWideLayout = useIsWideLayout();
  if (isWideLayout) return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
