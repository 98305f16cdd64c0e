import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CodeLines, type CodeLinesProps } from './CodeLines';

interface CodePanelProps extends Omit<CodeLinesProps, 'markedLineRef'> {
  className?: string;
}

/** A dark panel that fills its parent, scrolls its code, and keeps the first marked line in view. */
export function CodePanel({ markedLines, className, ...lineProps }: CodePanelProps): ReactElement {
  const { t } = useTranslation('codeView');
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const markedLineRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewHeightRef = useRef(0);

  const revealMarkedLine = useCallback(() => {
    if (!contentRef.current || viewHeightRef.current === 0) return;
    markedLineRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const top = y - scrollOffsetRef.current;
      if (top >= 0 && top + height <= viewHeightRef.current) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - viewHeightRef.current / 3), animated: false });
    });
  }, []);
  useEffect(revealMarkedLine, [revealMarkedLine, markedLines?.firstLine]);

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-panel border border-code-raised bg-code', className)}>
      <ScrollView
        ref={scrollViewRef}
        role="region"
        aria-label={t('title')}
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewHeightRef.current = nativeEvent.layout.height;
          revealMarkedLine();
        }}
      >
        <View ref={contentRef} collapsable={false}>
          <CodeLines {...lineProps} markedLines={markedLines} markedLineRef={markedLineRef} />
        </View>
      </ScrollView>
    </View>
  );
}
