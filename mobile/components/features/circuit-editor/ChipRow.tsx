import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps extends PropsWithChildren {
  /** How far the row is scrolled when it appears. */
  initialOffsetPx?: number;
}

/** A row of chips in a panel. It scrolls from edge to edge on a phone, and wraps where the pointer may be a mouse. */
export function ChipRow({ initialOffsetPx = 0, children }: ChipRowProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const scrollRef = useRef<ScrollView>(null);
  if (isWideLayout) return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
      onContentSizeChange={() =>
        initialOffsetPx > 0 && scrollRef.current?.scrollTo({ x: initialOffsetPx, animated: false })
      }
    >
      {children}
    </ScrollView>
  );
}
