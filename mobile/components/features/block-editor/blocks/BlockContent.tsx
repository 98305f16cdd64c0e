import {
  acceptsValueBlock,
  BLOCK_DEFINITIONS,
  getSlot,
  getSlotDefinition,
  isBlock,
  type Block,
  type BlockType,
  type SlotReference,
} from '@blinkbench/engine/blocks';
import { getToggleProps, Icon, Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import type { BlockDrag } from '../drag/block-drag';
import { BLOCK_METRICS, BLOCK_TONES, getBlockIcon, getToneName, type BlockSize } from './block-appearance';
import { describeBlock, describeSlotValue, getLabelPhrases, type LabelPart } from './block-labels';
import { useBlockSchematic } from './block-parts';
import { BLOCK_STYLES, SIZE_STYLES, TONE_STYLES } from './block-styles';
import { ColorSwatch, PictureSwatch } from './SlotSwatch';

export interface SlotControls {
  drag: BlockDrag;
  activeSlot?: SlotReference;
  isPlacingValue?: boolean;
  onPress: (slot: SlotReference) => void;
}

/** These components are many, so they take what they need as props and subscribe to nothing. */
interface DrawingProps {
  block: Block;
  size: BlockSize;
  t: TFunction;
  /** Makes the slots buttons. */
  slotControls?: SlotControls;
}

interface BlockButton {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface BlockContentProps extends DrawingProps {
  /** Makes the block's name a button. */
  button?: BlockButton;
  /** Shows only this text in place of the label and slots. */
  shortLabel?: string;
}

interface SlotProps extends DrawingProps {
  slotName: string;
}

interface PillProps {
  ref?: Ref<View>;
  outline?: ReactElement | false;
}

function renderButton(button: BlockButton, size: BlockSize, children: ReactNode, style?: ViewStyle): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={button.label}
      {...getToggleProps(button.isSelected)}
      className="active:opacity-60"
      style={[SIZE_STYLES[size].button, style]}
      onPress={button.onPress}
    >
      {children}
    </Pressable>
  );
}

function LiteralPill({
  block,
  slotName,
  text,
  size,
  slotControls,
  ref,
  outline,
}: SlotProps & PillProps & { text: string }): ReactElement {
  const styles = SIZE_STYLES[size];
  const { kind } = getSlotDefinition(block.type, slotName);
  const value = getSlot(block, slotName);
  const isSensor = isBlock(value);
  const swatchSize = BLOCK_METRICS[size].slotHeight - 8;
  const isOption = isSensor || kind === 'option';
  const optionStyle = isSensor ? TONE_STYLES.robot.surface : TONE_STYLES[getToneName(block.type)].optionPill;
  const hasChevron = slotControls && kind !== 'number' && kind !== 'any' && slotName !== 'operator';
  const isSymbol = isOption && /^\W$/.test(text);
  const isCode = isSymbol || !(isOption || ['variable', 'list', 'function', 'part'].includes(kind));
  return (
    <View
      ref={ref}
      cssInterop={false}
      style={[
        styles.pill,
        isOption ? optionStyle : BLOCK_STYLES.literalPill,
        slotControls && BLOCK_STYLES.editablePill,
        hasChevron && styles.chevronPill,
        outline && BLOCK_STYLES.outlinedSlot,
      ]}
    >
      {kind === 'color' ? (
        <ColorSwatch color={String(value)} size={swatchSize} />
      ) : kind === 'picture' ? (
        <PictureSwatch picture={String(value)} size={swatchSize} />
      ) : (
        <Text
          variant="span"
          className={isSymbol ? 'text-base' : BLOCK_METRICS[size].textClass}
          style={[
            styles.text,
            isOption ? BLOCK_STYLES.optionText : BLOCK_STYLES.literalText,
            isCode && BLOCK_STYLES.codeText,
          ]}
        >
          {text}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-down" size={14} color={isOption ? 'white' : 'codeKey'} />}
      {outline}
    </View>
  );
}

export function ValueBlock({ button, ref, outline, ...drawing }: BlockContentProps & PillProps): ReactElement {
  const { block, size, t } = drawing;
  const parts = getLabelPhrases(block, t).flat();
  const isLabelOnly = block.type === 'variable' || !block.slots;
  const edgeStyles = isLabelOnly
    ? BLOCK_STYLES.labelOnlyValue
    : [
        'slotName' in parts[0] && BLOCK_STYLES.leadingSlotValue,
        'slotName' in parts[parts.length - 1] && BLOCK_STYLES.trailingSlotValue,
      ];
  const pill = (
    <View
      ref={ref}
      cssInterop={false}
      style={[
        TONE_STYLES[getToneName(block.type)].surface,
        SIZE_STYLES[size].value,
        edgeStyles,
        outline && BLOCK_STYLES.outlinedSlot,
      ]}
    >
      <BlockContent {...drawing} button={isLabelOnly ? undefined : button} />
      {outline}
    </View>
  );
  return button && isLabelOnly ? renderButton(button, size, pill) : pill;
}

function SlotOutline({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View className="pointer-events-none absolute -inset-1 rounded-tile border-2 border-white">
      <View
        className={mergeClasses('flex-1 rounded-[22px] border-[2.5px] border-black', !isActive && 'border-dashed')}
      />
    </View>
  );
}

function Slot({ slotName, ...drawing }: SlotProps): ReactElement {
  const { block, size, t, slotControls } = drawing;
  const schematic = useBlockSchematic(block);
  const value = getSlot(block, slotName);
  const text = describeSlotValue(block, slotName, t, value, schematic);
  const reference = { blockId: block.id, slotName };
  const isDropTarget = slotControls !== undefined && acceptsValueBlock(getSlotDefinition(block.type, slotName));
  const isActive = slotControls?.activeSlot?.blockId === block.id && slotControls.activeSlot.slotName === slotName;
  const pillProps: PillProps = {
    ref: isDropTarget ? (view) => slotControls.drag.slotViews.attachView(reference, view) : undefined,
    outline: (isActive || (isDropTarget && slotControls.isPlacingValue)) && <SlotOutline isActive={isActive} />,
  };
  const button = slotControls && {
    label: `${t(`slots.${slotName}`)}: ${text}`,
    isSelected: isActive,
    onPress: () => slotControls.onPress(reference),
  };
  // Beside a tray, a whole condition such as "not at goal" is one choice, and is drawn as one pill.
  if (isBlock(value) && size !== 'tray') {
    return <ValueBlock {...drawing} {...pillProps} block={value} button={button} />;
  }
  const pill = <LiteralPill {...drawing} {...pillProps} slotName={slotName} text={text} />;
  return button ? renderButton(button, size, pill) : pill;
}

function Words({ type, size, text }: { type: BlockType; size: BlockSize; text: string }): ReactElement {
  return (
    <Text
      variant="span"
      className={BLOCK_METRICS[size].textClass}
      style={[SIZE_STYLES[size].text, TONE_STYLES[getToneName(type)].text]}
    >
      {text}
    </Text>
  );
}

function BlockName({ block, size, t, button, shortLabel, text }: BlockContentProps & { text: string }): ReactElement {
  const tone = getToneName(block.type);
  // Beside a tray, a condition needs the icon's width to stay on one line.
  const shouldHideIcon = size === 'tray' && block.slots?.condition !== undefined && !shortLabel;
  const icon = shouldHideIcon ? null : getBlockIcon(block.type);
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={BLOCK_TONES[tone].ink} />}
      <Words type={block.type} size={size} text={text} />
      {(block.type === 'setup' || block.type === 'loop') && (
        <Text variant="span" className="text-xs" style={[BLOCK_STYLES.caption, TONE_STYLES[tone].text]}>
          {t(`captions.${block.type}`)}
        </Text>
      )}
    </>
  );
  if (button) return renderButton(button, size, content, BLOCK_STYLES.name);
  return icon ? (
    <View cssInterop={false} style={BLOCK_STYLES.name}>
      {content}
    </View>
  ) : (
    content
  );
}

/** A block's icon, words and slots, for a parent that wraps them when they do not fit. */
export function BlockContent({ button, shortLabel, ...drawing }: BlockContentProps): ReactNode {
  const { block, size, t } = drawing;
  const onlyText = shortLabel ?? (block.type === 'variable' ? describeBlock(block, t) : undefined);
  const phrases = onlyText === undefined ? getLabelPhrases(block, t) : [[{ text: onlyText }]];

  function renderPart(part: LabelPart, index: number): ReactElement {
    if ('slotName' in part) return <Slot key={index} {...drawing} slotName={part.slotName} />;
    if (part !== phrases[0][0]) return <Words key={index} type={block.type} size={size} text={part.text} />;
    return <BlockName key={index} {...drawing} button={button} shortLabel={shortLabel} text={part.text} />;
  }

  if (phrases.length === 1) return phrases[0].map(renderPart);
  const isStatement = BLOCK_DEFINITIONS[block.type].shape === 'statement';
  // A phrase that starts with a slot ends with its unit, which stays beside it.
  return phrases.map((parts, index) => (
    <View
      key={index}
      cssInterop={false}
      style={[
        BLOCK_STYLES.phrase,
        isStatement && BLOCK_STYLES.statementPhrase,
        'slotName' in parts[0] && BLOCK_STYLES.unitPhrase,
      ]}
    >
      {parts.map(renderPart)}
    </View>
  ));
}
