import { decodePicture } from '@blinkbench/engine/blocks';
import { BottomSheet, Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { NAMED_PICTURES } from '../blocks/block-labels';
import { PICTURE_INDEXES, PictureSwatch } from '../blocks/SlotSwatch';
import { ChoiceCard } from './ChoiceCard';

interface PicturePickerProps {
  picture: string;
  onChange: (picture: string) => void;
  onClose: () => void;
}

/** A sheet of its own, since eight dots for a thumb need the whole width of a phone. */
export function PicturePicker({ picture, onChange, onClose }: PicturePickerProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const rows = decodePicture(picture);
  const toggleDot = (x: number, y: number): void =>
    onChange(rows.map((row, index) => (index === y ? row ^ (0x80 >> x) : row).toString(16).padStart(2, '0')).join(''));
  return (
    <BottomSheet isOpen title={t('slots.picture')} onClose={onClose}>
      <View className="gap-2">
        <View className="flex-row gap-1">
          {Object.entries(NAMED_PICTURES).map(([choice, name]) => (
            <ChoiceCard
              key={name}
              aria-label={t(`pictures.${name}`)}
              isSelected={choice === picture}
              className="flex-1 items-center justify-center"
              onPress={() => onChange(choice)}
            >
              <PictureSwatch picture={choice} size={30} />
            </ChoiceCard>
          ))}
        </View>
        <View className="-mx-4 items-center">
          <View className="rounded-input bg-pad-key">
            {rows.map((row, y) => (
              <View key={y} className="flex-row">
                {PICTURE_INDEXES.map((x) => {
                  const isLit = (row & (0x80 >> x)) !== 0;
                  return (
                    <Pressable
                      key={x}
                      role="checkbox"
                      aria-checked={isLit}
                      aria-label={`x ${x}, y ${y}`}
                      className="h-11 w-11 p-1 active:opacity-60"
                      onPress={() => toggleDot(x, y)}
                    >
                      <View
                        className={mergeClasses('flex-1 rounded-full', isLit ? 'bg-pad-rose' : 'bg-black opacity-40')}
                      />
                    </Pressable>
                  );
                })}
              </View>
            ))}
          </View>
        </View>
        <Button label={t('common:actions.done')} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
