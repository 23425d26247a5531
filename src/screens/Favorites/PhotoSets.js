import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { MAX_RATING, REJECTED_RATING } from '@/core/ratings';
import { MAX_FONT_SCALES } from '@/theme';
import { CoverRow, CoverTitle } from './CoverRow';
import { useStyles } from './styles';

const TAG_COVER_SIZE = 104;
const RATED_COVER_SIZE = 82;

/** The most used tags. The heading opens all of them. */
export function TagSets({ tagCount, tagSets, onOpenScope, onOpenTags }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const sets = tagSets.map((set) => ({
    ...set,
    key: set.tag,
    label: `${set.tag}, ${t('tags:photoCount', { count: set.photoCount })}`,
    title: <CoverTitle>{set.tag}</CoverTitle>,
  }));

  return (
    <View>
      <Touchable label={t('tags:title')} onPress={onOpenTags} style={styles.headingRow}>
        <AppText variant="label" style={styles.headingTitle}>
          {t('tags:title')}
        </AppText>
        {tagCount > 0 && (
          <AppText variant="chip" maxFontSizeMultiplier={MAX_FONT_SCALES.label}>
            {t('favorites:allTags', { total: tagCount })}
          </AppText>
        )}
        <Icon name="chevron-right" size={20} />
      </Touchable>
      {tagCount > 0 ? (
        <CoverRow sets={sets} coverSize={TAG_COVER_SIZE} onOpenScope={onOpenScope} />
      ) : (
        <AppText color="secondaryText">{t('favorites:noTags')}</AppText>
      )}
    </View>
  );
}

function StarsTitle({ minimum }) {
  const styles = useStyles();
  return (
    <View style={styles.stars}>
      {Array.from({ length: minimum }, (_, index) => (
        <Icon key={index} name="star" size={15} />
      ))}
      {minimum < MAX_RATING && <Icon name="plus" size={13} />}
    </View>
  );
}

export function RatedSets({ ratedSets, onOpenScope }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function getSetTitles({ minimum }) {
    if (minimum === REJECTED_RATING) {
      const name = t('ratings:rejected');
      return { name, title: <CoverTitle>{name}</CoverTitle> };
    }
    const key = minimum === MAX_RATING ? 'ratings:stars' : 'ratings:starsOrMore';
    return { name: t(key, { count: minimum }), title: <StarsTitle minimum={minimum} /> };
  }

  const sets = ratedSets.map((set) => {
    const { name, title } = getSetTitles(set.scope.rating);
    const label = `${name}, ${t('tags:photoCount', { count: set.photoCount })}`;
    return { ...set, key: name, label, title };
  });

  return (
    <View>
      <View style={styles.headingRow}>
        <AppText role="heading" variant="label">
          {t('favorites:rated')}
        </AppText>
      </View>
      {sets.length > 0 ? (
        <CoverRow sets={sets} coverSize={RATED_COVER_SIZE} onOpenScope={onOpenScope} />
      ) : (
        <AppText color="secondaryText">{t('favorites:noRatings')}</AppText>
      )}
    </View>
  );
}
