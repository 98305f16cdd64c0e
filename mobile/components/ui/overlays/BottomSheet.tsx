import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalFrame } from './ModalFrame';
import { Panel, type PanelProps } from './Panel';

interface BottomSheetProps extends Pick<PanelProps, 'subtitle' | 'leading' | 'trailing' | 'children'> {
  isOpen: boolean;
  title: string;
  /** Fixed above the scrolling content. */
  banner?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A modal sheet whose content scrolls. In the wide layout it is centred. */
export function BottomSheet({
  isOpen,
  banner,
  footer,
  children,
  ...panelProps
}: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  if (!isOpen) return null;
  return (
    <ModalFrame label={panelProps.title} placement={isWide ? 'center' : 'bottom'} onClose={panelProps.onClose}>
      <Panel
        {...panelProps}
        className={isWide ? 'rounded-sheet' : 'rounded-t-sheet'}
        contentClassName="p-0"
        style={{ paddingBottom: isWide ? 0 : insets.bottom }}
      >
        {Boolean(banner) && <View className="px-4 pb-2">{banner}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-1">
          {children}
        </ScrollView>
        {Boolean(footer) && <View className="gap-1 px-4 py-2">{footer}</View>}
      </Panel>
    </ModalFrame>
  );
}
