import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAppStores } from '@/store/AppContext';
import { QueryChips } from './QueryChips';
import { useStyles } from './styles';

/** The Metadata filters, shown on the other tabs, whose searches they narrow. */
function ActiveFiltersView() {
  const styles = useStyles();
  const { search } = useAppStores();
  if (search.filterGroups.length === 0) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <QueryChips
        filterGroups={search.filterGroups}
        onRemoveFilter={(filter) => search.clearFilter(filter)}
      />
    </View>
  );
}

export const ActiveFilters = observer(ActiveFiltersView);
