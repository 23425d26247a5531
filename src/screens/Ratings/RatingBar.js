import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { useHaptics } from '@/components/hooks';
import { MAX_RATING, NO_RATING, REJECTED_RATING } from '@/core/ratings';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

const STAR_RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const STAR_SIZE = 32;
/** In a narrower bar, Reject has room only for its icon. */
const MIN_TITLED_WIDTH = 340;

/** Green has no contrast on white, so a filled star keeps its outline there. */
function Star({ isFilled }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <>
      {isFilled && <Icon name="star" size={STAR_SIZE} color="accent" />}
      {!(isFilled && isDark) && (
        <Icon name="star-outline" size={STAR_SIZE} style={styles.starOutline} />
      )}
    </>
  );
}

/** Reject and five stars. A tap on the present `rating` reports NO_RATING. */
export function RatingBar({ rating, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(0);
  const isRejected = rating === REJECTED_RATING;

  const getChoiceProps = (value) => ({
    role: 'radio',
    'aria-checked': value === rating,
    accessibilityHint: value === rating ? t('ratings:clearHint') : undefined,
    onPress() {
      playHaptic();
      onChange(value === rating ? NO_RATING : value);
    },
  });

  return (
    <View
      role="radiogroup"
      aria-label={t('ratings:title')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <Touchable
        {...getChoiceProps(REJECTED_RATING)}
        label={t('ratings:reject')}
        style={[styles.reject, isRejected && styles.rejected]}
      >
        <Icon name="close-thick" size={18} color={isRejected ? 'onDanger' : 'dangerText'} />
        {width >= MIN_TITLED_WIDTH && (
          <AppText
            variant="label"
            color={isRejected ? 'onDanger' : 'foreground'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            style={styles.rejectTitle}
          >
            {t('ratings:reject')}
          </AppText>
        )}
      </Touchable>
      {STAR_RATINGS.map((value) => (
        <Touchable
          key={value}
          {...getChoiceProps(value)}
          label={t('ratings:stars', { count: value })}
          style={styles.star}
        >
          <Star isFilled={value <= rating} />
        </Touchable>
      ))}
    </View>
  );
}
