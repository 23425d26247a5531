import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost, ToastHost } from '@/components/templates';
import { BackupCheckScreen } from '@/screens/BackupCheck/BackupCheckScreen';
import { BrowserScreen } from '@/screens/Browser/BrowserScreen';
import { DirectoryRulesScreen } from '@/screens/DirectoryRules/DirectoryRulesScreen';
import { DuplicateCompareScreen } from '@/screens/DuplicateCompare/DuplicateCompareScreen';
import { DuplicatePairScreen } from '@/screens/DuplicateReview/DuplicatePairScreen';
import { DuplicateReviewScreen } from '@/screens/DuplicateReview/DuplicateReviewScreen';
import { DuplicatesScreen } from '@/screens/Duplicates/DuplicatesScreen';
import { ErrorLogScreen } from '@/screens/ErrorLog/ErrorLogScreen';
import { RebuildMonitor } from '@/screens/Failure/RebuildMonitor';
import { FavoritesScreen } from '@/screens/Favorites/FavoritesScreen';
import { OperationMonitor } from '@/screens/FileActions/OperationMonitor';
import { LicensesScreen } from '@/screens/Licenses/LicensesScreen';
import { NetworkSharesScreen } from '@/screens/NetworkShares/NetworkSharesScreen';
import { PhotoCompareScreen } from '@/screens/PhotoCompare/PhotoCompareScreen';
import { PrivacyScreen } from '@/screens/Privacy/PrivacyScreen';
import { OperationDetailsScreen } from '@/screens/RecentOperations/OperationDetailsScreen';
import { RecentOperationsScreen } from '@/screens/RecentOperations/RecentOperationsScreen';
import { SearchScreen } from '@/screens/Search/SearchScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SourcesScreen } from '@/screens/Sources/SourcesScreen';
import { StorageScreen } from '@/screens/Storage/StorageScreen';
import { UnindexedFilesScreen } from '@/screens/Storage/UnindexedFilesScreen';
import { TagsScreen } from '@/screens/Tags/TagsScreen';
import { TrashDeletionScreen } from '@/screens/Trash/TrashDeletionScreen';
import { TrashScreen } from '@/screens/Trash/TrashScreen';
import { UnreadableFilesScreen } from '@/screens/UnreadableFiles/UnreadableFilesScreen';
import { ViewerScreen } from '@/screens/Viewer/ViewerScreen';
import { useTheme } from '@/theme';

const Stack = createStackNavigator();

const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

// The default of 50 would give iOS's back swipe the drags that start at the left of the map.
const BROWSER_OPTIONS = { gestureResponseDistance: 20 };

// The Viewer animates itself and shows the screen below while it opens and closes.
const VIEWER_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  cardOverlayEnabled: false,
  cardStyle: { flex: 1, backgroundColor: 'transparent' },
};

/** Search is a tab, and with parameters a screen that the Browser or the Viewer pushed. */
const getSearchOptions = ({ route }) => (route.params ? {} : TAB_OPTIONS);

/**
 * A detached screen can get `display: 'none'`. FlashList 2.3 then measures its cards as 0 high, mounts
 * all of them and loses its position, so the screens above the review detach none.
 */
function isAboveDuplicateReview({ navigation, route }) {
  const { routes } = navigation.getState();
  const reviewIndex = routes.findIndex(({ name }) => name === 'DuplicateReview');
  return reviewIndex >= 0 && routes.findIndex(({ key }) => key === route.key) > reviewIndex;
}

export function AppNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const getScreenOptions = (screen) => ({
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    cardStyle: { flex: 1 },
    ...(isAboveDuplicateReview(screen) && { detachPreviousScreen: false }),
  });

  return (
    <NavigationContainer theme={theme}>
      <ToastHost>
        <OverlayHost>
          <Stack.Navigator screenOptions={getScreenOptions}>
            <Stack.Screen name="Sources" component={SourcesScreen} options={TAB_OPTIONS} />
            <Stack.Screen name="Search" component={SearchScreen} options={getSearchOptions} />
            <Stack.Screen name="Duplicates" component={DuplicatesScreen} options={TAB_OPTIONS} />
            <Stack.Screen name="Favorites" component={FavoritesScreen} options={TAB_OPTIONS} />
            <Stack.Screen name="Settings" component={SettingsScreen} options={TAB_OPTIONS} />
            <Stack.Screen name="Browser" component={BrowserScreen} options={BROWSER_OPTIONS} />
            <Stack.Screen name="Viewer" component={ViewerScreen} options={VIEWER_OPTIONS} />
            <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
            <Stack.Screen name="NetworkShares" component={NetworkSharesScreen} />
            <Stack.Screen name="UnreadableFiles" component={UnreadableFilesScreen} />
            <Stack.Screen name="DuplicateReview" component={DuplicateReviewScreen} />
            <Stack.Screen name="DuplicatePair" component={DuplicatePairScreen} />
            <Stack.Screen name="DuplicateCompare" component={DuplicateCompareScreen} />
            <Stack.Screen name="DirectoryRules" component={DirectoryRulesScreen} />
            <Stack.Screen name="RecentOperations" component={RecentOperationsScreen} />
            <Stack.Screen name="OperationDetails" component={OperationDetailsScreen} />
            <Stack.Screen name="BackupCheck" component={BackupCheckScreen} />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="UnindexedFiles" component={UnindexedFilesScreen} />
            <Stack.Screen name="Trash" component={TrashScreen} />
            <Stack.Screen name="TrashDeletion" component={TrashDeletionScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </Stack.Navigator>
          <OperationMonitor />
          <RebuildMonitor />
        </OverlayHost>
      </ToastHost>
    </NavigationContainer>
  );
}
