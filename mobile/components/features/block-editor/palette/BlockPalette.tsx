import { BLOCK_DEFINITIONS, type BlockCategory } from '@blinkbench/engine/blocks';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useViewShortcuts } from '@blinkbench/mobile/src/hooks/useViewShortcuts';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockEditing } from '../editing/useBlockEditing';
import { CategoryItems } from './CategoryItems';
import { CategoryTab } from './CategoryTab';

const GENERAL_CATEGORY_COUNT = 6;
const CATEGORY_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface BlockPaletteProps {
  editing: BlockEditing;
  onClose: () => void;
}

/** The category sheet, which stays open after a block is added. */
export function BlockPalette({ editing, onClose }: BlockPaletteProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const viewRef = useRef<View>(null);
  const categories = Array.from(new Set(editing.blockTypes.map((type) => BLOCK_DEFINITIONS[type].category)));
  const [chosenCategory, setCategory] = useState<BlockCategory>();
  // The first category of the circuit's own parts, if it has any.
  const category =
    categories.find((candidate) => candidate === chosenCategory) ?? categories.at(GENERAL_CATEGORY_COUNT) ?? 'pins';

  function applyShortcut(key: string): boolean {
    const step = CATEGORY_STEPS[key];
    if (step) setCategory(categories.at((categories.indexOf(category) + step) % categories.length));
    return step !== undefined;
  }
  useViewShortcuts(viewRef, applyShortcut, onClose);

  return (
    <Panel
      role="region"
      aria-label={t('palette.title')}
      title={t('palette.title')}
      onClose={onClose}
      className="h-[70%] max-h-[420px] shrink-0"
      contentClassName="flex-1 px-0 pb-0"
    >
      <View ref={viewRef} className="flex-1 gap-2">
        <View role="tablist" className="flex-row flex-wrap gap-1.5 px-4">
          {categories.map((candidate) => (
            <CategoryTab
              key={candidate}
              category={candidate}
              isCompact={categories.length > GENERAL_CATEGORY_COUNT}
              isSelected={candidate === category}
              onSelect={setCategory}
            />
          ))}
        </View>
        <CategoryItems key={category} editing={editing} category={category} onClose={onClose} />
      </View>
    </Panel>
  );
}
