import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { ThemeScope } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTapPoint, recordTap } from '../controls/tap-guard';
import { KeyboardSafeView } from '../containers/KeyboardSafeView';
import { FadeIn } from '../motion';
import { TapShield } from './TapShield';
import { ToastOutlet } from './ToastOutlet';
import { useModalPresentation } from './useModalPresentation';

const CONTENT_STYLE = { width: '100%', maxWidth: 480, flexShrink: 1 } as const;

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  placement: 'center' | 'bottom';
  /** Drawn over the whole window, above the content. */
  overlay?: ReactNode;
  onClose: () => void;
}

/** The backdrop, focus trap and keyboard avoidance that dialogs and bottom sheets share. */
export function ModalFrame({ label, placement, overlay, onClose, children }: ModalFrameProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!useModalPresentation()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <View
            className="absolute inset-0 bg-black/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              // On web, the click that follows a touch would otherwise reach the control under the backdrop.
              event.preventDefault();
              recordTap(getTapPoint(event));
              onClose();
            }}
          />
          <KeyboardSafeView>
            <View
              pointerEvents="box-none"
              className={mergeClasses(
                'flex-1 items-center',
                placement === 'center' ? 'justify-center p-5' : 'justify-end pt-5',
              )}
              style={{
                marginTop: insets.top,
                marginLeft: insets.left,
                marginRight: insets.right,
                marginBottom: placement === 'center' ? insets.bottom : 0,
              }}
              onAccessibilityEscape={onClose}
            >
              <FadeIn offsetY={placement === 'center' ? 12 : 80} style={CONTENT_STYLE}>
                {children}
              </FadeIn>
            </View>
          </KeyboardSafeView>
          {overlay}
          <ToastOutlet />
          <TapShield />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
