import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Text } from '../Text';

/** Within this distance of the newest line, the log follows the output. */
const FOLLOW_DISTANCE = 12;
const MIN_LINE_HEIGHT = 20;
/** A page overflows the view by this many lines, so that a scroll can start. */
const OVERFLOW_LINE_COUNT = 2;
/** Substitutes for the view's size until that is measured. No log is narrower. */
const INITIAL_SIZE = { width: 240, height: 140 };
const HORIZONTAL_PADDING = 14;

/** Carries the newest page past the list, which therefore does not render while the log follows the output. */
const NewestPageContext = createContext<ReactNode>(null);

function NewestPage(): ReactNode {
  return use(NewestPageContext);
}

/** An item and not the list's header, since react-native-web limits a wheel scroll to the length of the items. */
const FOLLOWING_PAGES = [<NewestPage key="newest" />];

function PageList(
  props: Pick<FlatListProps<ReactElement>, 'data' | 'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEnabled'>,
): ReactElement {
  return (
    <View className="absolute inset-x-0 inset-y-2 web:contain-strict">
      <FlatList
        {...props}
        inverted
        tabIndex={0}
        // An inverted list's cell would reverse the page's rows if they were its direct children.
        renderItem={({ item }) => <View>{item}</View>}
        initialNumToRender={2}
        windowSize={7}
        contentContainerClassName="grow justify-end px-3.5"
      />
    </View>
  );
}

export interface ConsolePageProps<Line> {
  /** Oldest first. */
  lines: readonly Line[];
  /** Whether the last of `lines` is the newest of the log. */
  isNewest: boolean;
  width: number;
}

/** Returns the pages before the newest one, newest first. */
function splitOlderPages<Line>(lines: readonly Line[], pageLength: number): Line[][] {
  const pages: Line[][] = [];
  for (let end = lines.length - pageLength; end > 0; end -= pageLength) {
    pages.push(lines.slice(Math.max(0, end - pageLength), end));
  }
  return pages;
}

interface ConsoleLogProps<Line> {
  /** The accessible name. */
  label: string;
  emptyText: string;
  /** Oldest first. */
  lines: readonly Line[];
  /** Draws about one screenful of consecutive lines. */
  PageComponent: (props: ConsolePageProps<Line>) => ReactNode;
  /** False inside a scrolling page, where only the latest lines show. */
  isScrollable?: boolean;
}

/** The lines of a code-coloured log, newest at the bottom. Scrolling back freezes them. */
export function ConsoleLog<Line>({
  label,
  emptyText,
  lines,
  PageComponent,
  isScrollable = true,
}: ConsoleLogProps<Line>): ReactElement {
  const [height, setHeight] = useState(INITIAL_SIZE.height);
  // Unlike the view's width, it excludes a browser's scroll bar.
  const [contentWidth, setContentWidth] = useState(INITIAL_SIZE.width);
  const [frozenLines, setFrozenLines] = useState<readonly Line[] | null>(null);
  const isEmpty = lines.length === 0;
  if (frozenLines && isEmpty) setFrozenLines(null);
  const pageLength = Math.ceil(height / MIN_LINE_HEIGHT) + OVERFLOW_LINE_COUNT;
  const width = contentWidth - 2 * HORIZONTAL_PADDING;

  const olderPages = frozenLines && splitOlderPages(frozenLines, pageLength);
  const pages = olderPages
    ? [
        ...FOLLOWING_PAGES,
        ...olderPages.map((pageLines, index) => (
          <PageComponent key={index} lines={pageLines} isNewest={false} width={width} />
        )),
      ]
    : FOLLOWING_PAGES;

  const recordHeight = ({ nativeEvent }: LayoutChangeEvent): void => setHeight(nativeEvent.layout.height);
  const recordContentWidth = (measuredWidth: number): void => setContentWidth(measuredWidth);
  const updateFrozenLines = useLatestCallback<NonNullable<FlatListProps<ReactElement>['onScroll']>>(({ nativeEvent }) =>
    setFrozenLines(nativeEvent.contentOffset.y > FOLLOW_DISTANCE ? (frozenLines ?? lines) : null),
  );

  return (
    <View role="log" aria-label={label} aria-live="off" className="flex-1 py-2">
      {isEmpty ? (
        <Text variant="caption" className="px-3.5 text-code-muted">
          {emptyText}
        </Text>
      ) : (
        <NewestPageContext
          value={<PageComponent lines={(frozenLines ?? lines).slice(-pageLength)} isNewest width={width} />}
        >
          <PageList
            data={pages}
            scrollEnabled={isScrollable}
            onLayout={recordHeight}
            onContentSizeChange={recordContentWidth}
            onScroll={updateFrozenLines}
          />
        </NewestPageContext>
      )}
    </View>
  );
}
