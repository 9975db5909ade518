import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { MiniPlayer } from '../../features/recitation';
import { useTabOptions } from '../../features/shell';
import { useLocalization } from '../../i18n';
import { isFeedHiddenValue, useValue } from '../../store';

export default function TabsLayout(): ReactNode {
  const { t } = useLocalization();
  const createTabOptions = useTabOptions();
  const isFeedHidden = useValue(isFeedHiddenValue);
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <BottomTabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.home'), HouseIcon)} />
      <Tabs.Screen name="quran" options={createTabOptions(t('common.tabs.quran'), BookOpenIcon)} />
      <Tabs.Screen
        name="tools"
        options={createTabOptions(t('common.tabs.tools'), SquaresFourIcon)}
      />
      <Tabs.Screen name="shop" options={createTabOptions(t('common.tabs.shop'), StorefrontIcon)} />
      <Tabs.Protected guard={!isFeedHidden}>
        <Tabs.Screen
          name="feed"
          options={createTabOptions(t('common.tabs.feed'), UsersThreeIcon)}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
