import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { getFontScaleStyle, MAX_FONT_SCALE } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-3xl tracking-[-0.8px] text-ink',
  title: 'font-extrabold text-2xl tracking-[-0.5px] text-ink',
  heading: 'font-extrabold text-lg tracking-[-0.3px] text-ink',
  subheading: 'font-bold text-body text-ink',
  body: 'font-regular text-body text-ink',
  label: 'font-bold text-sm text-ink',
  caption: 'font-medium text-caption text-muted',
  overline: 'font-bold text-xs uppercase tracking-[1px] text-muted',
  mono: 'font-mono text-sm text-ink',
  /** For a span inside another Text, whose style it inherits. */
  span: '',
};

/** Glyphs that Be Vietnam Pro lacks: both omega code points and the arrows. */
const MONO_GLYPH_PATTERN = /([\u03A9\u2126\u2190-\u2193])/;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

function wrapMonoGlyphs(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || !MONO_GLYPH_PATTERN.test(children)) return children;
  return children.split(MONO_GLYPH_PATTERN).map((segment, index) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <NativeText key={index} className="font-mono">
        {segment}
      </NativeText>
    ),
  );
}

export function Text({ variant = 'body', className, style, children, ...textProps }: TextProps): ReactElement {
  const fontScaleStyle = getFontScaleStyle(textProps);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={fontScaleStyle ? [style, fontScaleStyle] : style}
      {...textProps}
    >
      {variant === 'mono' ? children : wrapMonoGlyphs(children)}
    </NativeText>
  );
}
