import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { Icon } from '../graphics/Icon';
import { SpringPressable } from '../controls/SpringPressable';

const DEFAULT_MIN_HIDDEN_HEIGHT = 32;
const PAGE_HEIGHT_FRACTION = 0.8;

interface OverflowScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'className' | 'contentContainerClassName' | 'style'
> {
  /** Less hidden content than this is only padding, and shows no button. */
  minHiddenHeight?: number;
  ref?: RefObject<ScrollView | null>;
}

/** A vertical ScrollView that shows a button while more lies below, since a phone has no scrollbar at rest. */
export function OverflowScrollView({
  className,
  style,
  minHiddenHeight = DEFAULT_MIN_HIDDEN_HEIGHT,
  ref,
  ...scrollViewProps
}: OverflowScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const metricsRef = useRef({ viewHeight: 0, contentHeight: 0, offset: 0 });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { viewHeight, contentHeight, offset } = Object.assign(metricsRef.current, changes);
    setHasMoreBelow(viewHeight > 0 && contentHeight - viewHeight - offset > minHiddenHeight);
  }

  function scrollPage(): void {
    const { viewHeight, offset } = metricsRef.current;
    scrollViewRef.current?.scrollTo({ y: offset + viewHeight * PAGE_HEIGHT_FRACTION });
  }

  return (
    <View className={className} style={style}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      />
      {hasMoreBelow && (
        <View className="absolute bottom-0 right-0">
          <SpringPressable
            aria-label={t('actions.scrollDown')}
            className="h-11 w-11 items-end justify-end p-0.5"
            onPress={scrollPage}
          >
            <View className="h-6 w-6 items-center justify-center rounded-full bg-primary" style={SHADOWS.soft}>
              <Icon name="arrow-down" size={16} color="white" />
            </View>
          </SpringPressable>
        </View>
      )}
    </View>
  );
}
