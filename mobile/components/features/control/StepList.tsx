import { Text } from '@blinkbench/mobile/components/ui';
import { i18n } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { View } from 'react-native';

/** Numbered instructions. `stepKeys` are keys of the control namespace, whose texts may contain `<b>`. */
export function StepList({ stepKeys }: { stepKeys: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-2 rounded-input bg-inset p-4">
      {stepKeys.map((stepKey, index) => (
        <View key={stepKey} role="listitem" className="flex-row gap-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
            <Text maxFontSizeMultiplier={1.2} className="font-bold text-xs text-accent-ink">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5 text-sm">
            <Trans
              i18n={i18n}
              ns="control"
              i18nKey={stepKey}
              components={{ b: <Text variant="span" className="font-bold" /> }}
            />
          </Text>
        </View>
      ))}
    </View>
  );
}
