import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Chip, Thumbnail, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { useSearchOverview } from '@/store/queries/searchQueries';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { TextButton } from '../TextButton';
import { EntrySheet } from './EntrySheet';
import { useStyles } from './styles';
import { useEntryPresentation } from './useEntryPresentation';

const YEAR_COUNT = 4;
const WIDE_YEAR_COUNT = 6;
const MIN_WIDE_WIDTH = 560;
const NAME_COUNT = 4;
const WIDE_NAME_COUNT = 10;

/** A titled part of the start screen. If it shows only `shownCount` entries, a sheet has all. */
function OverviewSection({ title, entries, shownCount = Infinity, onSelect, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  async function chooseEntry() {
    const entry = await showOverlay(EntrySheet, { title, entries });
    if (entry) {
      onSelect(entry);
    }
  }

  if (entries.length === 0) {
    return null;
  }
  const allTitle = t('search:text.showAll', { total: entries.length });
  return (
    <View>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="label" style={styles.sectionTitle}>
          {title}
        </AppText>
        {entries.length > shownCount && (
          <TextButton title={allTitle} label={`${title}: ${allTitle}`} onPress={chooseEntry} />
        )}
      </View>
      {children}
    </View>
  );
}

function YearTile({ entry, onSelect }) {
  const styles = useStyles();
  const { title, countText, label } = useEntryPresentation()(entry);
  return (
    <Touchable label={label} onPress={() => onSelect(entry)}>
      <Thumbnail file={useFile(entry.coverRowId)} style={styles.yearCover}>
        <Badge title={countText} />
      </Thumbnail>
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {title}
      </AppText>
    </Touchable>
  );
}

function EntryChips({ entries, onSelect }) {
  const styles = useStyles();
  const getPresentation = useEntryPresentation();
  return (
    <View style={styles.chips}>
      {entries.map((entry) => {
        const { icon, title, label } = getPresentation(entry);
        return (
          <Chip
            key={`${entry.type}:${entry.text}`}
            icon={entry.type === 'keyword' ? undefined : icon}
            title={title}
            label={label}
            onPress={() => onSelect(entry)}
          />
        );
      })}
    </View>
  );
}

/** People come first, but leave half of the chips to keywords and tags. */
function selectNames(names, nameCount) {
  const people = names.filter(({ type }) => type === 'people');
  const words = names.slice(people.length);
  const peopleCount = Math.max(nameCount / 2, nameCount - words.length);
  return people.slice(0, peopleCount).concat(words).slice(0, nameCount);
}

/** The years, people, keywords and kinds that the files of `scope` have. */
export function Overview({ scope, canCount, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { width } = useWindowDimensions();
  const { data, error } = useSearchOverview(scope, canCount);

  if (error) {
    return <AppText color="dangerText">{formatError(error)}</AppText>;
  }
  if (!data) {
    return null;
  }
  const { years, names, kinds } = data;
  const isWide = width >= MIN_WIDE_WIDTH;
  const yearCount = isWide ? WIDE_YEAR_COUNT : YEAR_COUNT;
  const nameCount = isWide ? WIDE_NAME_COUNT : NAME_COUNT;
  return (
    <>
      <OverviewSection
        title={t('search:text.yearsTitle')}
        entries={years}
        shownCount={yearCount}
        onSelect={onSelect}
      >
        <View style={styles.years}>
          {Array.from({ length: yearCount }, (_, index) => (
            <View key={index} style={styles.yearCell}>
              {years[index] && <YearTile entry={years[index]} onSelect={onSelect} />}
            </View>
          ))}
        </View>
      </OverviewSection>
      <OverviewSection
        title={t('search:text.namesTitle')}
        entries={names}
        shownCount={nameCount}
        onSelect={onSelect}
      >
        <EntryChips entries={selectNames(names, nameCount)} onSelect={onSelect} />
      </OverviewSection>
      <OverviewSection title={t('search:text.kindsTitle')} entries={kinds}>
        <EntryChips entries={kinds} onSelect={onSelect} />
      </OverviewSection>
    </>
  );
}
