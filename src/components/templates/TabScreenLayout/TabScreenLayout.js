import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/molecules';
import { useIsShortWindow } from '@/theme';
import { ScreenLayout } from '../ScreenLayout/ScreenLayout';

const TAB_ICONS = {
  Sources: 'folder-multiple-image',
  Search: 'magnify',
  Duplicates: 'content-duplicate',
  Favorites: 'bookmark-outline',
  Settings: 'cog-outline',
};

/** Returns `switchTab(routeName)`. Sources stays below every tab, so Android's Back leads to it. */
export function useSwitchTab() {
  const navigation = useNavigation();
  return (routeName) => {
    const [sourcesRoute] = navigation.getState().routes;
    const routes = routeName === 'Sources' ? [sourcesRoute] : [sourcesRoute, { name: routeName }];
    navigation.reset({ index: routes.length - 1, routes });
  };
}

/** A ScreenLayout whose footer is the app's bottom bar. */
export function TabScreenLayout({ header, children }) {
  const { t } = useTranslation();
  const route = useRoute();
  const switchTab = useSwitchTab();
  const isShortWindow = useIsShortWindow();

  const items = Object.entries(TAB_ICONS).map(([routeName, icon]) => {
    const isActive = routeName === route.name;
    return {
      icon,
      title: t(`common:tabs.${routeName}`),
      role: 'tab',
      'aria-selected': isActive,
      isActive,
      onPress: isActive ? undefined : () => switchTab(routeName),
    };
  });

  return (
    <ScreenLayout
      header={header}
      footer={<ActionBar role="tablist" items={items} isCompact={isShortWindow} />}
    >
      {children}
    </ScreenLayout>
  );
}
