import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Thumbnail } from '@/components/atoms';
import { hasTimeOfDay } from '@/formats/metadata/captureTime';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

/** Makes the text wrap as a whole. */
const joinWords = (text) => text.replaceAll(' ', '\u00A0');

/** A file with `oldDate` and, once that is known, `newDate`. `showsTime` adds the time of day. */
export function DateChangeRow({ file, oldDate, newDate, showsTime }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatPartialDate(date) {
    if (date === '') {
      return t('dates:noDate');
    }
    const day = formatDate(date, date.length === 'YYYY-MM'.length ? 'month' : 'day');
    return showsTime && hasTimeOfDay(date) ? `${day}, ${formatDate(date, 'time')}` : day;
  }

  return (
    <View accessible style={styles.change}>
      <Thumbnail file={file} style={styles.thumbnail} />
      <View style={styles.changeTexts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatPartialDate(oldDate)}
          {newDate && ' → '}
          {newDate && (
            <AppText variant="captionStrong">{joinWords(formatPartialDate(newDate))}</AppText>
          )}
        </AppText>
      </View>
    </View>
  );
}
