import { BLOCK_DEFINITIONS, type Block } from '@blinkbench/engine/blocks';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ColorName } from '@blinkbench/mobile/src/theme';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getToneName, type BlockSize } from './block-appearance';
import { BlockContent, ValueBlock } from './BlockContent';
import { Footer, getFaceStyle, Notch, IndentBar, IndentBarJoint } from './BlockShapes';

interface BlockPreviewProps {
  block: Block;
  size?: BlockSize;
  /** The colour behind the block, which shows through its notch. */
  background: ColorName;
  /** Draws a plain block with only this text. */
  shortLabel?: string;
}

/** A picture of one block, without the statements inside it. Its parent must be a view that holds nothing else. */
export function BlockPreview({ block, size = 'regular', background, shortLabel }: BlockPreviewProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { shape } = BLOCK_DEFINITIONS[block.type];
  if (shape === 'value') return <ValueBlock block={block} size={size} t={t} />;
  const tone = getToneName(block.type);
  const hasIndentBar = block.body !== undefined && shortLabel === undefined;
  const arms = hasIndentBar ? [block, ...(block.branches ?? [])] : [block];

  return (
    <>
      {arms.map((arm, index) => (
        <Fragment key={index}>
          <View
            className={hasIndentBar ? 'self-start' : undefined}
            style={[getFaceStyle(arm.type, size, hasIndentBar), index > 0 && { minHeight: 0 }]}
          >
            {index > 0 && <IndentBarJoint tone={tone} depth={0} />}
            <BlockContent block={arm} size={size} t={t} shortLabel={shortLabel} />
          </View>
          {hasIndentBar && (
            <View className="h-3">
              <IndentBar tone={tone} depth={0} />
              <Notch tone={tone} depth={1} />
            </View>
          )}
        </Fragment>
      ))}
      {hasIndentBar && <Footer tone={tone} depth={0} />}
      {shape === 'statement' && (
        <>
          <Notch tone={tone} depth={0} fill={background} />
          <View className="h-1">
            <Notch tone={tone} depth={0} />
          </View>
        </>
      )}
    </>
  );
}
