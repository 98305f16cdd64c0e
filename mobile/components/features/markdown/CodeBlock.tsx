import { CodeLines } from '@blinkbench/mobile/components/features/code-view';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CodeBlock({ source }: { source: string }): ReactElement {
  return (
    <View className="overflow-hidden rounded-panel border border-code-raised bg-code">
      <CodeLines source={source} />
    </View>
  );
}
