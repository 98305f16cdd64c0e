import type { Message } from '@blinkbench/engine/diagnostics';
import { describeCheck, type Check } from '@blinkbench/engine/grading';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { listComparedChecks } from './level-comparison';

const SIDES = ['expected', 'observed'] as const;

const CELL_STYLES = {
  input: { boxClass: 'bg-tile-sky', textClass: 'text-info-ink' },
  active: { boxClass: 'bg-block-root', textClass: 'text-block-control-ink' },
  plain: { boxClass: 'bg-inset', textClass: 'text-ink' },
};

interface CellProps {
  text: string;
  variant: keyof typeof CELL_STYLES;
  isMismatch?: boolean;
}

function Cell({ text, variant, isMismatch }: CellProps): ReactElement {
  const { boxClass, textClass } = CELL_STYLES[variant];
  return (
    <View
      role="cell"
      className={mergeClasses(
        'min-h-[30px] flex-1 flex-row items-center justify-center gap-1 rounded-[10px] border-2 border-transparent px-1.5 py-1',
        boxClass,
        isMismatch && 'border-danger-fill',
      )}
    >
      <Text variant="label" className={`shrink text-center text-xs ${textClass}`}>
        {capitalizeText(text)}
      </Text>
      {isMismatch && <Icon name="ion:close-circle" size={16} color="dangerFill" />}
    </View>
  );
}

function Row({ name, children }: PropsWithChildren<{ name: 'input' | 'expected' | 'observed' }>): ReactElement {
  const { t } = useTranslation('challenges');
  // Large text needs the whole width for the cells, so the header goes above them.
  const widthClass = useFontScale() > 1 ? 'w-full' : 'w-[72px]';
  return (
    <View role="row" className="flex-row flex-wrap gap-1">
      <Text
        role="rowheader"
        variant="label"
        className={`${widthClass} self-center text-xs ${name === 'observed' ? 'text-danger-ink' : 'text-muted'}`}
      >
        {t(`result.${name}`)}
      </Text>
      {children}
    </View>
  );
}

/** Compares the expected and the observed values of a failed test. */
export function ComparisonTable({ checks }: { checks: Check[] }): ReactElement {
  const { t } = useTranslation('challenges');
  const { formatMessage } = useFormatters();
  const levelChecks = listComparedChecks(checks);
  const hasLevels = levelChecks.length > 0;
  const columns = hasLevels ? levelChecks : checks.filter(({ isPassed }) => !isPassed).slice(0, 1);

  function formatInputs(causes: Message[] = []): string {
    const labels = causes.map(({ messageKey, params }) =>
      t(messageKey.replace('grading:cause', 'grading:inputLabel'), { ...params }),
    );
    return labels.join(' + ') || t('result.noInput');
  }

  function describeCell(check: Check, side: (typeof SIDES)[number]): CellProps {
    if (!hasLevels) return { text: describeCheck(check, formatMessage)[side], variant: 'plain' };
    const { params } = check[side];
    const levelForm = String(params?.levelForm);
    return {
      text: t(`grading:level.${levelForm}`, { ...params }),
      variant: levelForm.endsWith('.off') ? 'plain' : 'active',
    };
  }

  return (
    <View role="table" className="gap-2 rounded-panel bg-card p-2.5">
      {hasLevels && columns.some(({ causes }) => causes?.length) && (
        <Row name="input">
          {columns.map(({ causes }, index) => (
            <Cell key={index} text={formatInputs(causes)} variant="input" />
          ))}
        </Row>
      )}
      {SIDES.map((side) => (
        <Row key={side} name={side}>
          {columns.map((check, index) => (
            <Cell key={index} {...describeCell(check, side)} isMismatch={side === 'observed' && !check.isPassed} />
          ))}
        </Row>
      ))}
    </View>
  );
}
