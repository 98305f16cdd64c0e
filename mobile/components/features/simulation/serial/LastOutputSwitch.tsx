import { Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { SerialOutputPanel, type LastOutputProps } from './SerialOutputPanel';

/** Shows either the panel in `children` or what the last run printed. Both together would hide a phone's canvas. */
export function LastOutputSwitch({ children, ...outputProps }: PropsWithChildren<LastOutputProps>): ReactElement {
  const { t } = useTranslation('run');
  const [isOutputOpen, setIsOutputOpen] = useState(false);
  if (isOutputOpen) return <SerialOutputPanel {...outputProps} onClose={() => setIsOutputOpen(false)} />;
  return (
    <>
      <View className="absolute -top-14 left-16">
        <Button
          variant="outline"
          size="sm"
          icon="terminal"
          label={t('tabs.serial')}
          onPress={() => setIsOutputOpen(true)}
        />
      </View>
      {children}
    </>
  );
}
