import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useAppStores } from '@/store/AppContext';
import { useTrashPreviewQuery } from '@/store/queries/trashQueries';
import { MAX_FONT_SCALES } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';
import { TrashTile, useColumnCount } from './TrashTile';
import { useDeletionTexts } from './useDeletionTexts';

const PREVIEW_ROW_COUNT = 2;

/** One deletion in the list, with its first files. `onOpen` shows all of them. */
function DeletionSectionView({ deletion, onOpen, onRestore, onPressFile }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isAvailable = useAppStores().sources.isAvailable(deletion.sourceId);
  const { title, location, totals } = useDeletionTexts(deletion);
  const columnCount = useColumnCount();
  const { data: files = [] } = useTrashPreviewQuery(deletion, PREVIEW_ROW_COUNT * columnCount);
  const hiddenCount = deletion.fileCount - files.length;
  const subtitle = `${location} · ${totals}`;

  function renderTile(file, index) {
    const actionProps =
      hiddenCount > 0 && index === PREVIEW_ROW_COUNT * columnCount - 1
        ? {
            label: t('trash:showAll', { count: deletion.fileCount }),
            badgeText: `+${formatNumber(hiddenCount)}`,
            onPress: onOpen,
          }
        : { onPress: () => onPressFile(file) };
    return (
      <TrashTile
        key={file.path}
        file={file}
        isAvailable={isAvailable}
        style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        {...actionProps}
      />
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <View style={styles.titleRow}>
          <Touchable label={`${title}, ${subtitle}`} onPress={onOpen} style={styles.titleButton}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <Icon name="chevron-right" />
          </Touchable>
          {isAvailable ? (
            <Touchable
              label={`${t('trash:restoreAll')}, ${subtitle}`}
              onPress={onRestore}
              style={styles.textButton}
            >
              <AppText
                variant="chip"
                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                style={styles.textButtonTitle}
              >
                {t('trash:restoreAll')}
              </AppText>
            </Touchable>
          ) : (
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
            >
              {t('trash:notConnected')}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.tiles}>{files.map(renderTile)}</View>
    </View>
  );
}

export const DeletionSection = observer(DeletionSectionView);
