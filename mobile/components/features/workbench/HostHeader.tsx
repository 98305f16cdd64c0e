import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

interface HostHeaderProps extends PropsWithChildren {
  workbench: WorkbenchState;
  instructions: ReactNode;
}

/** The host's header, if any. On a phone, a block sheet leaves no height for `instructions`, so they replace it. */
export function HostHeader({ workbench, instructions, children }: HostHeaderProps): ReactNode {
  const isBlockSheetOpen = useStore(workbench.editorStore, (state) => state.isBlockSheetOpen);
  if (!instructions || !isBlockSheetOpen || !workbench.isCodeInFront) return children;
  return (
    <View className="min-h-[58px] justify-center border-b border-accent-line bg-accent-tint px-4 py-px">
      <View>{instructions}</View>
    </View>
  );
}
