import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource, Text } from '../../ui';

const TAB_BAR_HEIGHT = 60;

/** Returns a function that builds the options of one tab. */
export function useTabOptions(): (title: string, icon: IconSource) => BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return (title, icon) => ({
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        color={focused ? 'primary' : 'textMuted'}
        weight={focused ? 'fill' : 'regular'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        align="center"
        color={focused ? 'primary' : 'textMuted'}
        weight={focused ? 'semibold' : 'regular'}
        allowFontScaling={false}
        // Five labels share 320 dp, so each may use its item's padding.
        style={{ fontSize: 11, marginHorizontal: -6 }}
      >
        {title}
      </Text>
    ),
  });
}
