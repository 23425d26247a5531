import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Hatching, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

const TABS = ['text', 'image', 'location', 'metadata'];

/** The active tab is inverted. Metadata has a hatched edge while its filters narrow the other tabs. */
export function SearchTabs({ tab: activeTab, hasFilters, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.tabs}
      >
        {TABS.map((tab) => {
          const isActive = tab === activeTab;
          const isFiltering = tab === 'metadata' && hasFilters;
          const title = t(`search:tabs.${tab}`);
          return (
            <Touchable
              key={tab}
              role="tab"
              label={isFiltering ? t('search:filteringTab', { title }) : title}
              aria-selected={isActive}
              style={[styles.tab, isActive && styles.activeTab]}
              onPress={() => onChange(tab)}
            >
              {isFiltering && !isActive && (
                <View style={styles.filterMark}>
                  <Hatching color="accent" />
                </View>
              )}
              <AppText
                variant="label"
                color={isActive ? 'background' : 'foreground'}
                maxFontSizeMultiplier={1.2}
                style={styles.title}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
