import { Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { joinUnits } from '@blinkbench/mobile/src/lib/typography';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Renderer } from 'react-native-marked';

import { CodeBlock } from './CodeBlock';

type InlineContent = string | ReactNode[];

/** Renders Markdown with the app's fonts and colours in place of the library's styles. */
export class ThemedRenderer extends Renderer {
  constructor(private readonly textClassName: string) {
    super();
  }

  /** The parser calls it with a string for plain text, and with an array for a paragraph's inline elements. */
  override text(content: InlineContent): ReactNode {
    if (typeof content === 'string') return this.renderSpan(content);
    return (
      <Text key={this.getKey()} className={this.textClassName}>
        {content}
      </Text>
    );
  }

  override escape(content: string): ReactNode {
    return this.renderSpan(content);
  }

  /** Text such as `<stdio.h>` is shown as written. */
  override html(content: InlineContent): ReactNode {
    return this.text([content]);
  }

  override strong(content: InlineContent): ReactNode {
    return this.renderSpan(content, 'font-bold text-ink');
  }

  override em(content: InlineContent): ReactNode {
    return this.renderSpan(content, 'font-semibold');
  }

  override codespan(content: string): ReactNode {
    return (
      <Text key={this.getKey()} variant="span" className="font-mono text-accent-ink">
        {content}
      </Text>
    );
  }

  override br(): ReactNode {
    return '\n';
  }

  override paragraph(children: ReactNode[]): ReactNode {
    return <View key={this.getKey()}>{children}</View>;
  }

  override heading(content: InlineContent): ReactNode {
    return (
      <Text key={this.getKey()} variant="heading" role="heading" aria-level={3}>
        {content}
      </Text>
    );
  }

  override code(source: string): ReactNode {
    return <CodeBlock key={this.getKey()} source={source} />;
  }

  override blockquote(children: ReactNode[]): ReactNode {
    return (
      <View key={this.getKey()} className="gap-2 rounded-panel border border-warning-line bg-warning-tint p-3">
        {children}
      </View>
    );
  }

  override listItem(children: ReactNode[]): ReactNode {
    return <View className="flex-1 gap-1.5">{children}</View>;
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle: unknown,
    _textStyle: unknown,
    startNumber = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} role="list" className="gap-1.5">
        {items.map((item, index) => (
          <View key={index} role="listitem" className="flex-row gap-1.5">
            <Text className={mergeClasses(this.textClassName, 'min-w-4 font-bold text-accent-ink')}>
              {isOrdered ? `${startNumber + index}.` : '•'}
            </Text>
            {item}
          </View>
        ))}
      </View>
    );
  }

  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return (
      <View key={this.getKey()} role="table" className="overflow-hidden rounded-panel border border-line">
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} role="row" className={`flex-row px-1 ${rowIndex ? 'border-t border-line' : 'bg-inset'}`}>
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex} role={rowIndex ? 'cell' : 'columnheader'} className="flex-1 justify-center p-2">
                <Text variant={rowIndex ? 'body' : 'label'} className="text-sm">
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }

  /** A line break inside a Markdown paragraph is a space. */
  private renderSpan(content: InlineContent, className?: string): ReactNode {
    return (
      <Text key={this.getKey()} variant="span" className={className}>
        {typeof content === 'string' ? joinUnits(content.replace(/\s*\n\s*/g, ' ')) : content}
      </Text>
    );
  }
}
