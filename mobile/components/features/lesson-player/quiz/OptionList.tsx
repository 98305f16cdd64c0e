import type { QuizOption } from '@blinkbench/contracts/content';
import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const OPTION_STYLES = {
  unselected: { rowClass: 'border-line bg-card', letterClass: 'border-2 border-track', textClass: 'text-ink' },
  predicted: { rowClass: 'border-ink bg-inset', letterClass: 'bg-code', textClass: 'text-ink' },
  correct: { rowClass: 'border-accent bg-accent-tint', letterClass: 'bg-primary', textClass: 'text-accent-ink' },
  wrong: { rowClass: 'border-danger bg-danger-tint', letterClass: 'bg-danger-fill', textClass: 'text-danger-ink' },
};

interface OptionRowProps {
  option: QuizOption;
  index: number;
  isSelected: boolean;
  isMarked: boolean;
  onPress: () => void;
}

function OptionRow({
  option: { text, isCorrect },
  index,
  isSelected,
  isMarked,
  onPress,
}: OptionRowProps): ReactElement {
  const markedStyle = isCorrect ? OPTION_STYLES.correct : OPTION_STYLES.wrong;
  const selectedStyle = isMarked ? markedStyle : OPTION_STYLES.predicted;
  const { rowClass, letterClass, textClass } = isSelected ? selectedStyle : OPTION_STYLES.unselected;
  return (
    <SpringPressable
      role="radio"
      aria-label={text}
      aria-checked={isSelected}
      pressedScale={0.98}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-panel border-2 px-3.5 py-2 ${rowClass}`}
      onPress={onPress}
    >
      <View className={`h-8 w-8 items-center justify-center rounded-full ${letterClass}`}>
        <Text variant="label" className={isSelected ? 'text-white' : 'text-muted'}>
          {String.fromCharCode('A'.charCodeAt(0) + index)}
        </Text>
      </View>
      <Text className={`flex-1 font-semibold ${textClass}`}>{text}</Text>
      {isSelected && isMarked && (
        <Icon name={isCorrect ? 'check-circle' : 'x-circle'} color={isCorrect ? 'accentInk' : 'dangerInk'} />
      )}
    </SpringPressable>
  );
}

export interface OptionPickerProps {
  label: string;
  options: QuizOption[];
  selectedOption: QuizOption | undefined;
  onSelect: (optionIndex: number) => void;
}

/** Until `isMarked`, the selected option does not show whether it is correct. */
export function OptionList({
  label,
  options,
  selectedOption,
  isMarked,
  onSelect,
}: OptionPickerProps & { isMarked: boolean }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option, index) => (
        <OptionRow
          key={index}
          option={option}
          index={index}
          isSelected={option === selectedOption}
          isMarked={isMarked}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
