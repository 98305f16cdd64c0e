import { GradientFill, Icon, Slide, SpringPressable, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { SHADOWS, useTheme } from '@blinkbench/mobile/src/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BAR_HEIGHT = 70;
const BAR_MARGIN = 12;
const CONTENT_GAP = 16;

export const IsInsideTabsContext = createContext(false);

/** Returns the padding that the end of a list needs to scroll clear of the tab bar, or of the home indicator. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(IsInsideTabsContext);
  return CONTENT_GAP + (isInsideTabs ? BAR_HEIGHT + Math.max(bottom, BAR_MARGIN) : bottom);
}

interface TabButtonProps {
  routeName: string;
  title?: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
}

function TabButton({ routeName, title, icon, isSelected, onSelect }: TabButtonProps): ReactElement {
  return (
    <SpringPressable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      className="flex-1 items-center justify-center gap-0.5 rounded-full"
      onPress={() => {
        if (!isSelected) onSelect(routeName);
      }}
    >
      <Icon name={icon} size={22} color={isSelected ? 'white' : 'muted'} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={isSelected ? 'font-bold text-xs text-white' : 'font-semibold text-xs text-muted'}
      >
        {title}
      </Text>
    </SpringPressable>
  );
}

interface FloatingTabBarProps extends BottomTabBarProps {
  iconsByRouteName: Record<string, IconName>;
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  iconsByRouteName,
}: FloatingTabBarProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const selectTab = (routeName: string): void => navigation.navigate(routeName);

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ bottom: Math.max(insets.bottom, BAR_MARGIN) }}
    >
      <View className="w-full max-w-[480px] rounded-full p-1.5" style={[SHADOWS.floating, { height: BAR_HEIGHT }]}>
        <View className="absolute inset-0 overflow-hidden rounded-full border border-line">
          <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
          <View className="flex-1 bg-card/90" />
        </View>
        <View className="flex-1">
          <Slide
            index={state.index}
            style={{ position: 'absolute', width: `${100 / state.routes.length}%`, height: '100%' }}
          >
            <View className="flex-1 rounded-full bg-primary" style={SHADOWS.accent}>
              <GradientFill />
            </View>
          </Slide>
          <View role="tablist" className="flex-1 flex-row">
            {state.routes.map((route, index) => (
              <TabButton
                key={route.key}
                routeName={route.name}
                title={descriptors[route.key].options.title}
                icon={iconsByRouteName[route.name]}
                isSelected={index === state.index}
                onSelect={selectTab}
              />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
