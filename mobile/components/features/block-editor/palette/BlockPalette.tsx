import { BLOCK_DEFINITIONS, SKETCH_BLOCK_TYPES, type BlockCategory } from '@blinkbench/engine/blocks';
import { Panel, RetainedView } from '@blinkbench/mobile/components/ui';
import { useViewShortcuts } from '@blinkbench/mobile/src/hooks/useViewShortcuts';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockEditing } from '../editing/useBlockEditing';
import { CategoryOffers } from './CategoryOffers';
import { CategoryTab } from './CategoryTab';

const CATEGORIES = Array.from(new Set(SKETCH_BLOCK_TYPES.map((type) => BLOCK_DEFINITIONS[type].category)));
const CATEGORY_STEPS: Partial<Record<string, number>> = { ArrowLeft: CATEGORIES.length - 1, ArrowRight: 1 };
const HEIGHT_CLASSES = 'h-[70%] max-h-[420px]';

interface BlockPaletteProps {
  editing: BlockEditing;
  isOpen: boolean;
  onClose: () => void;
}

function PaletteSheet({ editing, isOpen, onClose }: BlockPaletteProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const viewRef = useRef<View>(null);
  const [category, setCategory] = useState<BlockCategory>('pins');
  const closePalette = isOpen ? onClose : undefined;

  function applyShortcut(key: string): boolean {
    const step = CATEGORY_STEPS[key];
    if (step) setCategory(CATEGORIES[(CATEGORIES.indexOf(category) + step) % CATEGORIES.length]);
    return step !== undefined;
  }
  useViewShortcuts(viewRef, applyShortcut, onClose);

  return (
    <Panel
      role="region"
      aria-label={t('palette.title')}
      title={t('palette.title')}
      onClose={closePalette}
      className="flex-1"
      contentClassName="flex-1 px-0 pb-0"
    >
      <View ref={viewRef} className="flex-1 gap-2">
        <View role="tablist" className="flex-row flex-wrap gap-1.5 px-4">
          {CATEGORIES.map((candidate) => (
            <CategoryTab
              key={candidate}
              category={candidate}
              isSelected={candidate === category}
              onPress={() => setCategory(candidate)}
            />
          ))}
        </View>
        <CategoryOffers key={category} editing={editing} category={category} onClose={closePalette} />
      </View>
    </Panel>
  );
}

/**
 * The category sheet, which stays open after a block is added. It is laid out while closed, so that opening it mounts
 * nothing, and an empty view takes its space from the program.
 */
export function BlockPalette(props: BlockPaletteProps): ReactElement {
  return (
    <>
      {props.isOpen && <View className={HEIGHT_CLASSES} />}
      <RetainedView
        isVisible={props.isOpen}
        isContained={false}
        className={`absolute inset-x-0 bottom-0 ${HEIGHT_CLASSES}`}
      >
        <PaletteSheet {...props} />
      </RetainedView>
    </>
  );
}
