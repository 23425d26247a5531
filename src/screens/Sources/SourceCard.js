import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  ProgressBar,
  StatusLabel,
  Touchable,
} from '@/components/atoms';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { estimateIndexBytes } from '@/services/indexing/indexSpace';
import {
  countRenderedFiles,
  countUnfinishedFiles,
  countUnreadableItems,
  computeProgress,
  LISTING_PROGRESS,
} from '@/services/indexing/progress';
import { useFormatters } from '@/translations/useFormatters';
import { SourceCover } from './SourceCover';
import { getSourceState } from './sourceStates';
import { useStyles } from './styles';
import { useSourceActions } from './useSourceActions';
import { useExtentText, useSourceSummary } from './useSourceSummary';

// The status label moves under the texts when they would be narrower than this.
const MIN_TEXT_WIDTH = 136;

function IndexProgress({ progress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const stepTitle = t(`sources:steps.${progress.stepName}`);
  return (
    <View style={styles.progress}>
      <ProgressBar label={stepTitle} progress={progress.fraction} />
      <AppText aria-hidden variant="caption" color="secondaryText">
        {stepTitle}
      </AppText>
    </View>
  );
}

/** Only a large source has one. */
function ExpectedIndexSize({ source }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const sizeBytes = estimateIndexBytes(source);
  return (
    sizeBytes !== null && (
      <AppText variant="caption" color="secondaryText" style={styles.cardItem}>
        {t('sources:expectedSize', { size: formatBytes(sizeBytes) })}
      </AppText>
    )
  );
}

function UnreadableLink({ source, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t('sources:unreadable.count', { count: countUnreadableItems(source) });
  return (
    <Touchable label={title} onPress={onPress} style={styles.unreadableLink}>
      <Icon name="alert-outline" color="dangerText" />
      <AppText variant="captionStrong" style={styles.flexible}>
        {title}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function SourceCardView({ source }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { runAction, openMenu } = useSourceActions(source);
  const summary = useSourceSummary(source);
  const extentText = useExtentText(source);
  const state = getSourceState(source);
  const statusTitle = t(`sources:status.${state.labelName}`);
  const [mainActionName] = state.actionNames;
  const isRevoked = state.name === 'revoked';
  const hasCover = !isRevoked && (countRenderedFiles(source) > 0 || state.name === 'indexing');

  const openSource = () =>
    navigation.push('Browser', { scope: { type: 'source', sourceId: source.id } });

  return (
    <View style={styles.card}>
      {hasCover && <SourceCover source={source} onPress={openSource} />}
      <View style={styles.cardRow}>
        <Touchable
          label={[source.name, summary, statusTitle].join(', ')}
          accessibilityHint={extentText}
          onPress={openSource}
          onLongPress={openMenu}
          style={styles.cardButton}
        >
          <Icon name={isRevoked ? 'folder-lock' : SOURCE_KIND_ICONS[source.kind]} />
          <View style={styles.cardDetails}>
            <View style={[styles.cardTexts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
              <AppText variant="bodyStrong">{source.name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {state.isRoutine ? `${statusTitle} · ${summary}` : summary}
              </AppText>
              {extentText && (
                <AppText variant="caption" color="secondaryText">
                  {extentText}
                </AppText>
              )}
            </View>
            {!state.isRoutine && <StatusLabel title={statusTitle} variant={state.labelVariant} />}
          </View>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('sources:menuLabel', { name: source.name })}
          onPress={openMenu}
        />
      </View>
      {state.name === 'indexing' && (
        <IndexProgress progress={source.progress ?? LISTING_PROGRESS} />
      )}
      {state.name === 'paused' && countUnfinishedFiles(source) > 0 && (
        <IndexProgress progress={computeProgress(source)} />
      )}
      {source.lastScan === null && <ExpectedIndexSize source={source} />}
      {state.hasCardAction && (
        <Button
          size="small"
          title={t(`sources:actions.${mainActionName}`)}
          onPress={() => runAction(mainActionName)}
          style={styles.cardItem}
        />
      )}
      {state.name === 'ready' && countUnreadableItems(source) > 0 && (
        <UnreadableLink source={source} onPress={() => runAction('showUnreadable')} />
      )}
    </View>
  );
}

export const SourceCard = memo(SourceCardView);
