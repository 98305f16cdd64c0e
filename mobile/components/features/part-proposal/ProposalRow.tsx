import { formatFileLine } from '@blinkbench/engine/diagnostics';
import type { PartProposal } from '@blinkbench/engine/inference';
import type { PartRequest } from '@blinkbench/engine/wiring';
import { PartIcon, usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Icon, ListRow, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface RowProps {
  /** Empty if the pins are to stay unwired. */
  choice: readonly PartRequest[];
  onPress: () => void;
}

/** Such as "2 × DC motor + Motor driver". */
function useChoiceName(choice: RowProps['choice']): string {
  const { t } = useTranslation('workbench', 'partProposal');
  const formatName = usePartName();
  const names = choice.map(({ type, props = {} }) => formatName({ id: type, type, x: 0, y: 0, props }));
  const terms = [...new Set(names)].map((name) => {
    const count = names.filter((other) => other === name).length;
    return count > 1 ? `${count} × ${name}` : name;
  });
  return terms.join(' + ') || t('noPart');
}

function ChoiceIcon({ choice }: Pick<RowProps, 'choice'>): ReactElement {
  const request = choice.at(0);
  return (
    <View className="h-11 w-12 items-center justify-center rounded-xl bg-canvas">
      {request ? (
        <PartIcon type={request.type} props={request.props} width={40} height={36} />
      ) : (
        <Icon name="slash" color="muted" />
      )}
    </View>
  );
}

export function ChoiceRow({ choice, isSelected, onPress }: RowProps & { isSelected: boolean }): ReactElement {
  const name = useChoiceName(choice);
  return (
    <ListRow
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      className="py-1.5"
      title={name}
      leading={<ChoiceIcon choice={choice} />}
      trailing={isSelected ? <Icon name="check" color="accentInk" /> : null}
      onPress={onPress}
    />
  );
}

/** A part with its pins, and the code that it was read from. */
export function ProposalRow({
  proposal,
  choice,
  isGuess,
  onPress,
}: RowProps & { proposal: PartProposal; isGuess: boolean }): ReactElement {
  const { t } = useTranslation('workbench', 'partProposal');
  const { pinNames, reference, guessBasis } = proposal;
  const name = useChoiceName(choice);
  const pinText = t('pins', { count: pinNames.length, pins: pinNames.join(', ') });
  const lineText = reference && t('line', { line: formatFileLine(reference) });
  const guessText = isGuess && t(`guess.${guessBasis}`, { pin: pinNames[0] });
  return (
    <SpringPressable
      aria-label={[name, pinText, guessText || lineText].filter(Boolean).join('. ')}
      pressedScale={0.98}
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-input border p-2 pr-3',
        isGuess ? 'border-warning-line bg-warning-tint' : 'border-line',
      )}
      onPress={onPress}
    >
      <ChoiceIcon choice={choice} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" className="shrink">
            {name}
          </Text>
          <Icon name="chevron-down" size={16} color="accentInk" />
        </View>
        {reference && (
          <Text variant="caption" numberOfLines={1}>
            {`${lineText} · `}
            <Text variant="span" className="font-mono text-xs">
              {reference.code}
            </Text>
          </Text>
        )}
        {isGuess && (
          <Text variant="caption" className="font-semibold text-warning-ink">
            {guessText}
          </Text>
        )}
      </View>
      <Text variant="caption" className="max-w-[28%] text-right font-semibold text-ink">
        {pinText}
      </Text>
    </SpringPressable>
  );
}
