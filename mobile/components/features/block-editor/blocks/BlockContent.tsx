import {
  acceptsValueBlock,
  getSlot,
  getSlotDefinition,
  isBlock,
  type Block,
  type SlotReference,
} from '@blinkbench/engine/blocks';
import { getToggleProps, Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BLOCK_METRICS, CATEGORY_TONES, getBlockIcon, getBlockTone } from './block-appearance';
import { describeBlock, describeSlotValue, getLabelParts } from './block-labels';
import { useBlockHandlers, useBlockView, type BlockViewState } from './block-view.store';

const TOUCH_TARGET_SIZE = 44;

export interface BlockButtonProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Makes a label or a slot a button as tall as a finger, without making its row taller. */
function BlockButton({
  label,
  isSelected,
  onPress,
  children,
}: BlockButtonProps & { children: ReactNode }): ReactElement {
  const overhang = (TOUCH_TARGET_SIZE - useBlockView((state) => state.metrics.slotHeight)) / 2;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...getToggleProps(isSelected)}
      className="max-w-full justify-center active:opacity-60"
      style={{ minHeight: TOUCH_TARGET_SIZE, paddingVertical: overhang, marginVertical: -overhang }}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

interface SlotProps {
  block: Block;
  slotName: string;
}

function LiteralPill({ block, slotName }: SlotProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { colors } = useTheme();
  const { slotHeight, slotPadding, textClass } = useBlockView((state) => state.metrics);
  const isEditable = useBlockView((state) => state.drag !== undefined);
  const { kind } = getSlotDefinition(block.type, slotName);
  const text = describeSlotValue(block, slotName, t);
  const isSensor = isBlock(getSlot(block, slotName));
  const isOption = isSensor || kind === 'option';
  const optionColor = isSensor ? CATEGORY_TONES.robot.fill : getBlockTone(block.type).edge;
  const isSymbol = isOption && /^\W$/.test(text);
  const isCode = isSymbol || !(isOption || kind === 'variable' || kind === 'function');
  const hasChevron = isEditable && kind !== 'number' && kind !== 'any' && slotName !== 'operator';
  return (
    <View
      className="flex-row items-center justify-center gap-0.5"
      style={{
        minHeight: slotHeight,
        minWidth: isEditable ? TOUCH_TARGET_SIZE : slotHeight + 6,
        paddingLeft: slotPadding,
        paddingRight: hasChevron ? slotPadding - 4 : slotPadding,
        borderRadius: slotHeight / 2,
        backgroundColor: colors[isOption ? optionColor : 'white'],
      }}
    >
      <Text
        variant="label"
        className={mergeClasses(
          'shrink',
          textClass,
          isOption ? 'text-white' : 'text-black',
          isCode && 'font-mono-bold',
          isSymbol && 'text-base',
        )}
      >
        {text}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={14} color={isOption ? 'white' : 'codeKey'} />}
    </View>
  );
}

export function ValueBlock({ block, button }: { block: Block; button?: BlockButtonProps }): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { colors } = useTheme();
  const { slotHeight, slotPadding } = useBlockView((state) => state.metrics);
  const parts = getLabelParts(block.type, t);
  const isLabelOnly = block.type === 'variable' || !block.slots;
  const [paddingLeft, paddingRight] = [parts[0], parts[parts.length - 1]].map((part) =>
    isLabelOnly || 'text' in part ? slotPadding : 2,
  );
  const pill = (
    <View
      className="min-w-11 max-w-full items-center justify-center border border-white/70"
      style={{
        minHeight: slotHeight,
        paddingLeft,
        paddingRight,
        borderRadius: slotHeight / 2 + 4,
        backgroundColor: colors[getBlockTone(block.type).fill],
      }}
    >
      <BlockContent block={block} button={isLabelOnly ? undefined : button} />
    </View>
  );
  return button && isLabelOnly ? <BlockButton {...button}>{pill}</BlockButton> : pill;
}

function isSlotActive({ activeSlot, dropSlot }: BlockViewState, { blockId, slotName }: SlotReference): boolean {
  const slot = dropSlot ?? activeSlot;
  return slot?.blockId === blockId && slot.slotName === slotName;
}

function Slot({ block, slotName }: SlotProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const reference = { blockId: block.id, slotName };
  const takesValueBlock = acceptsValueBlock(getSlotDefinition(block.type, slotName));
  const getHandlers = useBlockHandlers();
  const drag = useBlockView((state) => state.drag);
  const isActive = useBlockView((state) => isSlotActive(state, reference));
  const isCandidate = useBlockView((state) => takesValueBlock && state.isPlacingValue === true);
  // Beside a tray, a whole condition such as "not at goal" is one choice, and is drawn as one pill.
  const isTray = useBlockView((state) => state.metrics === BLOCK_METRICS.tray);
  const value = getSlot(block, slotName);
  const isNested = isBlock(value) && !isTray;
  const button = drag && {
    label: t('slotLabel', { slot: t(`slots.${slotName}`), value: describeSlotValue(block, slotName, t) }),
    isSelected: isActive,
    onPress: () => getHandlers().onPressSlot?.(reference),
  };
  const pill = isNested ? (
    <ValueBlock block={value} button={button} />
  ) : (
    <LiteralPill block={block} slotName={slotName} />
  );

  return (
    <View
      collapsable={false}
      className="max-w-full"
      ref={(view) => (view && takesValueBlock ? drag?.registerSlot(view, reference) : undefined)}
    >
      {button && !isNested ? <BlockButton {...button}>{pill}</BlockButton> : pill}
      {(isActive || isCandidate) && (
        <View className="pointer-events-none absolute -inset-1 rounded-tile border-2 border-white">
          <View
            className={mergeClasses('flex-1 rounded-[22px] border-[2.5px] border-black', !isActive && 'border-dashed')}
          />
        </View>
      )}
    </View>
  );
}

interface BlockContentProps {
  block: Block;
  /** Makes the block's name a button. */
  button?: BlockButtonProps;
  /** Shows only this text in place of the label and slots. */
  shortLabel?: string;
}

/** A block's icon, words and slots, which wrap when they do not fit. */
export function BlockContent({ block, button, shortLabel }: BlockContentProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { ink } = getBlockTone(block.type);
  const inkStyle = { color: useTheme().colors[ink] };
  const textClass = useBlockView((state) => state.metrics.textClass);
  // Beside a tray, a condition needs the icon's width to stay on one line.
  const isNarrow = useBlockView((state) => state.metrics === BLOCK_METRICS.tray);
  const icon = isNarrow && block.slots?.condition !== undefined && !shortLabel ? null : getBlockIcon(block.type);
  const onlyText = shortLabel ?? (block.type === 'variable' ? describeBlock(block, t) : undefined);
  const parts = onlyText === undefined ? getLabelParts(block.type, t) : [{ text: onlyText }];

  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5 gap-y-1.5 py-0.5">
      {parts.map((part, index) => {
        if ('slotName' in part) return <Slot key={index} block={block} slotName={part.slotName} />;
        const text = (
          <Text key={index} variant="label" className={`shrink ${textClass}`} style={inkStyle}>
            {part.text}
          </Text>
        );
        if (index > 0) return text;
        const name = (
          <View key={index} className="max-w-full flex-row items-center gap-1.5">
            {icon && <Icon name={icon} size={16} color={ink} />}
            {text}
            {(block.type === 'setup' || block.type === 'loop') && (
              <Text variant="caption" className="shrink pr-1.5 text-xs" style={inkStyle}>
                {t(`captions.${block.type}`)}
              </Text>
            )}
          </View>
        );
        return button ? (
          <BlockButton key={index} {...button}>
            {name}
          </BlockButton>
        ) : (
          name
        );
      })}
    </View>
  );
}
