import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppText, IconButton, Touchable } from '@/components/atoms';
import { toWallClock } from '@/core/wallClock';
import { useAppServices } from '@/store/AppContext';
import { useTheme } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

// The two bounds are stacked when each would be narrower than this.
const MIN_BOUND_WIDTH = 150;

/** Android's picker starts at 1900 unless told otherwise, and family photos can be older. */
const EARLIEST_DATE = new Date(1826, 0, 1);

/** Without this list, a modal turns an iPhone to portrait. */
const IOS_MODAL_PROPS = { supportedOrientations: ['portrait', 'landscape'] };

/** Noon exists on every day, whatever the daylight saving rules. */
function toLocalDate(day) {
  return day ? new Date(`${day}T12:00:00`) : new Date();
}

export function DateRangeInput({ row, fieldTitle, onChange }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isDark } = useTheme();
  const { formatDate } = useFormatters();
  const { DateTimePickerModal } = useAppServices().platformComponents;
  const [picker, setPicker] = useState({ bound: null, date: EARLIEST_DATE });

  function openPicker(bound) {
    Keyboard.dismiss();
    setPicker({ bound, date: toLocalDate(row[bound] || row.minimum || row.maximum) });
  }

  const closePicker = () => setPicker({ ...picker, bound: null });

  function confirmDate(date) {
    // The picker has to be hidden first, or Android shows it again on the next render.
    closePicker();
    onChange({ [picker.bound]: toWallClock(date.getTime()).slice(0, 10) });
  }

  function renderBound(bound) {
    const dayText = row[bound] && formatDate(row[bound], 'day');
    const label = t(`search:filters.boundLabels.${bound}`, { field: fieldTitle });
    return (
      <View style={[styles.dateBound, { flexBasis: MIN_BOUND_WIDTH * fontScale }]}>
        <Touchable
          label={dayText ? `${label}: ${dayText}` : label}
          style={styles.dateButton}
          onPress={() => openPicker(bound)}
        >
          <AppText variant="caption" color="secondaryText">
            {t(`search:filters.bounds.${bound}`)}
          </AppText>
          {Boolean(dayText) && <AppText variant="captionStrong">{dayText}</AppText>}
        </Touchable>
        {Boolean(dayText) && (
          <IconButton
            icon="close-circle"
            size={18}
            color="secondaryText"
            label={t('search:filters.clearBound', { bound: label })}
            onPress={() => onChange({ [bound]: '' })}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.dates}>
      {renderBound('minimum')}
      {renderBound('maximum')}
      <DateTimePickerModal
        isVisible={picker.bound !== null}
        mode="date"
        date={picker.date}
        minimumDate={EARLIEST_DATE}
        locale={i18n.language}
        isDarkModeEnabled={isDark}
        modalPropsIOS={IOS_MODAL_PROPS}
        confirmTextIOS={t('common:done')}
        cancelTextIOS={t('common:cancel')}
        onConfirm={confirmDate}
        onCancel={closePicker}
      />
    </View>
  );
}
