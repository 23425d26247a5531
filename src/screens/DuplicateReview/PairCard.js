import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProgressDialog, useToast } from '@/components/hooks';
import { joinPath } from '@/core/paths';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useAppServices } from '@/store/AppContext';
import { useDirectoryPair } from '@/store/queries/duplicateQueries';
import { useFormatters } from '@/translations/useFormatters';
import { CardAction } from './CardAction';
import { CardLoader } from './CardLoader';
import { PairHeader } from './PairHeader';
import { PairSideRow } from './PairSideRow';
import { useStyles } from './styles';
import { joinTexts, shortenPaths, useShortenedPaths } from './texts';

const sumField = (sides, fieldName) => sides.reduce((sum, side) => sum + side[fieldName], 0);

function getCountKey(sides) {
  if (sumField(sides, 'queuedCount') > 0) {
    return 'possibleCopies';
  }
  const isSmaller = sumField(sides, 'smallerCount') === sumField(sides, 'copyCount');
  return isSmaller ? 'smallerCopies' : 'copies';
}

/** Returns the `title` of a pair, and a `note` that may be null. */
function usePairTexts(sides, isLeftAlone) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { formatName } = useOperationTexts();
  const count = sumField(sides, 'copyCount');
  const countText = t(`duplicates:pairs.${getCountKey(sides)}`, { count });

  function formatNote() {
    if (isLeftAlone) {
      return t('duplicates:pairs.leftAlone');
    }
    if (sides.length === 1) {
      return t('duplicates:pairs.sameDirectory');
    }
    const index = sides.findIndex((side) => side.redundantCount === side.fileCount);
    const locations = sides.map((side) => joinPath(formatName({ ...side, path: '' }), side.path));
    const baseNames = sides.map(formatName);
    const names = baseNames[0] === baseNames[1] ? shortenPaths(locations) : baseNames;
    return index < 0
      ? null
      : t('duplicates:pairs.contained', { name: names[index], otherName: names[1 - index] });
  }

  return {
    title: joinTexts([countText, formatBytes(sumField(sides, 'copyBytes'))]),
    note: formatNote(),
  };
}

function PairContentView({ pair, summary: { sides, sampleRowIds }, onSideKept }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicates } = useAppServices();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const hasMarks = sumField(sides, 'markedCount') > 0;
  const isLeftAlone = !hasMarks && sumField(sides, 'leftAloneCount') > 0;
  const isActive = !isLeftAlone && !sides.some((side) => side.isOffline);
  const { title, note } = usePairTexts(sides, isLeftAlone);
  const pathTexts = useShortenedPaths(sides.map(({ path }) => path));
  const toggleTitle = isLeftAlone
    ? t('duplicates:group.include')
    : t('duplicates:pairs.leaveAlone');
  const groupCount = sumField(sides, 'sharedCount') - sumField(sides, 'copyCount');

  async function keepSide(side) {
    if (side.copyCount > 0) {
      await runWithProgress(t('duplicates:member.comparing'), (options) =>
        duplicates.keepPairSide(pair, side, options),
      ).catch(showError);
      onSideKept();
    }
  }

  return (
    <View style={[styles.card, !isActive && styles.inactiveCard]}>
      <PairHeader
        title={title}
        note={note}
        rowIds={sampleRowIds}
        totalCount={groupCount}
        onPress={() => navigation.navigate('DuplicatePair', { pair })}
      />
      <View role="radiogroup" aria-label={t('duplicates:pairs.keptSide')}>
        {sides.map((side, index) => (
          <PairSideRow
            key={index}
            side={side}
            pathText={pathTexts[index]}
            onKeep={isActive && sides.length > 1 ? () => keepSide(side) : undefined}
          />
        ))}
      </View>
      {(hasMarks || isLeftAlone || sumField(sides, 'queuedCount') > 0) && (
        <CardAction
          icon={isLeftAlone ? 'undo' : 'debug-step-over'}
          title={toggleTitle}
          onPress={() => duplicates.setPairLeftAlone(pair, !isLeftAlone).catch(showError)}
        />
      )}
    </View>
  );
}

const PairContent = observer(PairContentView);

/** Loads its own totals, so that a tap updates it without reading the other pairs. */
export function PairCard({ pair, onSideKept }) {
  return (
    <CardLoader
      query={useDirectoryPair(pair)}
      renderCard={(summary) => (
        <PairContent pair={pair} summary={summary} onSideKept={onSideKept} />
      )}
    />
  );
}
