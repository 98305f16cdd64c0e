import { BLOCK_DEFINITIONS, type Block } from '@blinkbench/engine/blocks';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BLOCK_METRICS, getBlockTone } from './block-appearance';
import { BlockViewContext, createBlockViewStore } from './block-view.store';
import { BlockContent, ValueBlock } from './BlockContent';
import { Footer, getBlockStyle, Notch, Spine, SpineJoint } from './BlockShapes';

const PREVIEW_STORES = {
  regular: createBlockViewStore(),
  tray: createBlockViewStore({ metrics: BLOCK_METRICS.tray }),
};

interface BlockPreviewProps {
  block: Block;
  size?: keyof typeof PREVIEW_STORES;
  /** The colour behind the block, which shows through its notch. */
  background: ColorName;
  /** Draws a plain block with only this text. */
  shortLabel?: string;
}

/** A picture of one block, without the statements inside it. */
export const BlockPreview = memo(function BlockPreview({
  block,
  size = 'regular',
  background,
  shortLabel,
}: BlockPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { shape } = BLOCK_DEFINITIONS[block.type];
  const tone = getBlockTone(block.type);
  const hasSpine = block.body !== undefined && shortLabel === undefined;
  const arms = hasSpine ? [block, ...(block.branches ?? [])] : [block];

  return (
    <BlockViewContext value={PREVIEW_STORES[size]}>
      {shape === 'value' ? (
        <View className="shrink">
          <ValueBlock block={block} />
        </View>
      ) : (
        <View className="shrink">
          {arms.map((arm, index) => (
            <View key={index} className={hasSpine ? 'items-start' : undefined}>
              <View
                style={[getBlockStyle(arm.type, BLOCK_METRICS[size], colors, hasSpine), index > 0 && { minHeight: 0 }]}
                className="max-w-full"
              >
                {index > 0 && <SpineJoint tone={tone} depth={0} />}
                <BlockContent block={arm} shortLabel={shortLabel} />
              </View>
              {hasSpine && (
                <View className="h-3">
                  <Spine tone={tone} depth={0} />
                  <Notch {...tone} depth={1} />
                </View>
              )}
            </View>
          ))}
          {hasSpine && <Footer tone={tone} depth={0} />}
          {shape === 'statement' && (
            <>
              <Notch fill={background} edge={tone.edge} />
              <View className="h-1">
                <Notch {...tone} />
              </View>
            </>
          )}
        </View>
      )}
    </BlockViewContext>
  );
}, isEqual);
