import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { ThemedRenderer } from './ThemedRenderer';

interface MarkdownProps {
  source: string;
  /** The size, font and colour of plain text. */
  textClassName?: string;
  className?: string;
}

export function Markdown({ source, textClassName = 'text-base text-muted', className }: MarkdownProps): ReactElement {
  const renderer = new ThemedRenderer(textClassName);
  const elements = useMarkdown(source, { renderer });
  return <View className={mergeClasses('gap-3', className)}>{elements}</View>;
}
