import { hideToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from '../controls/Button';
import { IconBadge } from '../graphics/IconBadge';
import { FadeIn } from '../motion';
import { Text } from '../Text';
import { TONE_STYLES } from '../variants';

/** Keeps the toast below the header's buttons. */
const TOP_OFFSET = 64;

const styles = StyleSheet.create({ toast: { maxWidth: '100%' } });

/** In mounting order. A modal covers the app's outlet, so it mounts one of its own. */
const useOutletIds = create<string[]>(() => []);

/** Draws the toast while it is the topmost outlet. Only the action takes touches, so it never blocks the screen. */
export function ToastOutlet(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const outletId = useId();
  const isShown = useOutletIds((outletIds) => Boolean(toast) && outletIds.at(-1) === outletId);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    useOutletIds.setState((outletIds) => [...outletIds, outletId], true);
    return () => useOutletIds.setState((outletIds) => outletIds.filter((id) => id !== outletId), true);
  }, [outletId]);

  if (!toast || !isShown) return null;
  const { message, tone = 'neutral', action } = toast;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ top: insets.top + TOP_OFFSET }}>
      <FadeIn key={message} offsetY={-16} style={styles.toast}>
        <View
          role="alert"
          pointerEvents="box-none"
          className="max-w-[480px] flex-row items-center rounded-card border border-track bg-card p-1.5"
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
              className="max-w-36"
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
