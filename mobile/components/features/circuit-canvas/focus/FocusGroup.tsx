import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type FocusEvent, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { handleGroupKeyDown } from './group-keys';

interface FocusGroupProps extends ViewProps {
  /** Positions the hint. By default it is above the group's right end. */
  hintClassName?: string;
}

/**
 * Makes its controls one Tab stop in a browser. The arrow keys move among them, which a hint explains to keyboard
 * users.
 */
export function FocusGroup({
  hintClassName = '-top-6 right-0',
  children,
  ...viewProps
}: FocusGroupProps): ReactElement {
  const { t } = useTranslation('circuitCanvas');
  const [isHintVisible, setIsHintVisible] = useState(false);
  const browserProps = Platform.OS === 'web' && {
    dataSet: { focusGroup: true },
    onKeyDown: handleGroupKeyDown,
    onFocus: ({ target }: FocusEvent) => setIsHintVisible(target.matches(':focus-visible:not([role="slider"])')),
    onBlur: () => setIsHintVisible(false),
  };
  return (
    <View {...viewProps} {...(browserProps as object)}>
      {children}
      {isHintVisible && (
        <Text
          aria-hidden
          variant="label"
          className={mergeClasses('absolute rounded-full bg-code-raised px-2 py-0.5 text-xs text-white', hintClassName)}
        >
          {t('arrowKeysHint')}
        </Text>
      )}
    </View>
  );
}
