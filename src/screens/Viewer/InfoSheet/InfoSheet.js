import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Button, Chip } from '@/components/atoms';
import { ButtonRow, Sheet } from '@/components/molecules';
import { joinPath } from '@/core/paths';
import { OtherCopies } from '@/screens/BackupCheck/OtherCopies';
import { useSearchActions } from '@/screens/Search/useSearchActions';
import { useTagActions } from '@/screens/Tags/useTagActions';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { INFO_SHEET_HEIGHT_SHARE } from '../Stage/stageGeometry';
import { buildFactRows } from './buildFactRows';
import { FactRow } from './FactRow';
import { styles } from './styles';

/** On a narrower screen, the two search buttons share a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;
/** The title's two lines hold a name of this length on the smallest screen. */
const MAX_TITLE_LENGTH = 40;

function InfoSheetView({ file, onDismiss }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { sources } = useAppStores();
  const { showFiltered, findSimilar, findNearby } = useSearchActions();
  const { editTags } = useTagActions();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const { rowId, sourceId, directoryPath } = file;
  const source = sources.getSource(sourceId);
  const pairedNames = file.pairedFiles.map(({ name }) => name);
  const companionNames = [...pairedNames, ...(file.sidecarNames ?? [])];
  const captions = [...new Set([file.iptcCaption, ...(file.descriptions ?? [])])].filter(
    (caption) => caption && caption !== file.title,
  );

  function showInDirectory() {
    const scope = { type: 'directory', sourceId, path: directoryPath, isRecursive: false };
    navigation.push('Browser', { scope, revealRowId: rowId });
  }

  return (
    <Sheet
      title={file.name}
      titleVariant="fileHeading"
      peekHeightShare={INFO_SHEET_HEIGHT_SHARE}
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        {Boolean(file.title) && (
          <AppText selectable variant="bodyStrong">
            {file.title}
          </AppText>
        )}
        {captions.map((caption) => (
          <AppText key={caption} selectable>
            {caption}
          </AppText>
        ))}
        <ButtonRow>
          <Button
            size="small"
            variant="primary"
            icon={hasIcons && 'image-search-outline'}
            title={t('location:info.findSimilar')}
            onPress={() => findSimilar(file)}
          />
          <Button
            size="small"
            icon={hasIcons && 'map-marker-radius-outline'}
            title={t('location:info.findNearby')}
            onPress={() => findNearby(file)}
          />
        </ButtonRow>
        {buildFactRows({ ...file, companionNames }, { t, ...formatters }).map((fact) => (
          <FactRow
            key={fact.icon}
            {...fact}
            onSearch={(filter) => showFiltered({ type: 'all' }, filter)}
          />
        ))}
        {file.name.length > MAX_TITLE_LENGTH && <FactRow icon="file-outline" title={file.name} />}
        {source && (
          <FactRow
            icon="folder-outline"
            title={joinPath(source.name, directoryPath).replace(/\//g, ' / ')}
            details={t(`location:info.sourceKinds.${source.kind}`)}
          />
        )}
        <OtherCopies file={file} />
        <View style={styles.tags}>
          {file.tags.map((tag) => (
            <Chip
              key={tag}
              icon="tag"
              variant="inverted"
              title={tag}
              onPress={() => navigation.push('Browser', { scope: { type: 'tag', tag } })}
            />
          ))}
          <Chip icon="plus" title={t('location:info.tag')} onPress={() => editTags([rowId])} />
        </View>
        <Button
          size="small"
          icon="folder-search-outline"
          title={t('location:info.showInDirectory')}
          onPress={showInDirectory}
        />
      </View>
    </Sheet>
  );
}

export const InfoSheet = observer(InfoSheetView);
