import { useDismissibleView } from '@blinkbench/mobile/src/hooks/useDismissibleView';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { SwipeArea } from './SwipeArea';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

export interface PanelProps extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Content before and after the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A small control right after the title's text. */
  titleAction?: ReactNode;
  /** Adds a close button beside the title. A downward swipe on the header, Escape and Android's back call it too. */
  onClose?: () => void;
  /** False makes the handle the close button, for a header with no space for one. */
  hasCloseButton?: boolean;
  /** Makes the handle a toggle, by tap or swipe. The caller hides its own content while `isCollapsed`. */
  onCollapsedChange?: (isCollapsed: boolean) => void;
  isCollapsed?: boolean;
  contentClassName?: string;
}

/** A non-modal sheet in the layout flow, above a bottom bar. */
export function Panel({
  title,
  subtitle,
  leading,
  trailing,
  titleAction,
  onClose,
  hasCloseButton = true,
  onCollapsedChange,
  isCollapsed = false,
  className,
  contentClassName,
  style,
  children,
  ...viewProps
}: PanelProps): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  useDismissibleView(viewRef, onClose);

  function handleSwipe(): void {
    if (!isCollapsed) onClose?.();
    onCollapsedChange?.(!isCollapsed);
  }

  const closeAction = onClose && !hasCloseButton ? { label: t('actions.close'), onPress: onClose } : undefined;
  const handleAction = onCollapsedChange
    ? {
        label: t(isCollapsed ? 'actions.expandPanel' : 'actions.collapsePanel'),
        onPress: () => onCollapsedChange(!isCollapsed),
      }
    : closeAction;
  const handle = <View className="my-1.5 h-1 w-9 self-center rounded-full bg-track" />;

  return (
    <View
      ref={viewRef}
      className={mergeClasses('shrink rounded-t-card bg-card', className)}
      style={[SHADOWS.sheet, style]}
      {...viewProps}
    >
      <SwipeArea
        isEnabled={Boolean(onClose ?? onCollapsedChange)}
        direction={isCollapsed ? 'up' : 'down'}
        onSwipe={handleSwipe}
      >
        {handleAction ? (
          <Pressable
            role="button"
            aria-label={handleAction.label}
            className="h-6 w-28 justify-center self-center"
            onPress={handleAction.onPress}
          >
            {handle}
          </Pressable>
        ) : (
          handle
        )}
        {title !== undefined && (
          <View className="min-h-11 flex-row items-center gap-2 px-4 pb-2">
            {leading}
            <View className="flex-1">
              <View className="flex-row items-center">
                <Text variant="heading" role="heading" aria-level={2} className="shrink">
                  {title}
                </Text>
                {titleAction}
              </View>
              {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
            </View>
            {trailing}
            {onClose && hasCloseButton && <IconButton icon="x" label={t('actions.close')} onPress={onClose} />}
          </View>
        )}
      </SwipeArea>
      <View className={mergeClasses('shrink gap-2 px-4 pb-3', contentClassName)}>{children}</View>
    </View>
  );
}
