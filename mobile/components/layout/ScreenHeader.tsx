import { IconButton, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderTitle } from './HeaderTitle';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Distinguishes the back button from another one on the same screen. */
  backIcon?: IconName;
  onBack: () => void;
  className?: string;
}

/** The slim top bar of a pushed screen. Children go under the title, or in its place. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
  backIcon = 'chevron-left',
  onBack,
  className,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClasses('min-h-[58px] flex-row items-center gap-2.5 border-b border-line px-3 py-1.5', className)}
    >
      <IconButton icon={backIcon} label={t('actions.back')} onPress={() => onBack()} />
      <View className="flex-1">
        {title !== undefined && <HeaderTitle title={title} />}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {children}
      </View>
      <View className="flex-row items-center">{trailing}</View>
    </View>
  );
}

/** The large title of a tab. */
export function PageHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <Text variant="display" role="heading" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
