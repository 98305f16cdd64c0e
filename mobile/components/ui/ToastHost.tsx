import { hideToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { TONE_STYLES } from './variants';

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 55;
const ACTION_DURATION_MS = 3500;
/** Keeps the toast below the header's buttons. */
const TOP_OFFSET = 64;

const styles = StyleSheet.create({ toast: { maxWidth: '100%', pointerEvents: 'box-none' } });

/** Renders the toast that `showToast` set. Only its action takes touches, so it never blocks the screen. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS + (toast.action ? ACTION_DURATION_MS : 0);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'neutral', action } = toast;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ top: insets.top + TOP_OFFSET }}>
      <FadeIn key={message} offsetY={-16} style={styles.toast}>
        <View
          role="alert"
          pointerEvents="box-none"
          className="max-w-[480px] flex-row items-center rounded-card border border-line bg-card p-1.5"
          style={SHADOWS.floating}
        >
          <View pointerEvents="none" className="shrink flex-row items-center gap-2.5 pr-3">
            <IconBadge icon={TONE_STYLES[tone].icon} tone={tone} size={36} />
            <Text variant="label" className="shrink py-1 font-semibold">
              {message}
            </Text>
          </View>
          {action && (
            <Button
              variant="tint"
              size="sm"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </FadeIn>
    </View>
  );
}
