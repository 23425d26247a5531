import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, SegmentedControl } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { shiftPartialDate } from '@/core/partialDates';
import { hasTimeOfDay } from '@/formats/metadata/captureTime';
import { DateChangeRow } from './DateChangeRow';
import { SetFields, ShiftFields } from './DateFields';
import { parseDateFields, parseShiftFields, toDateFields } from './dateForm';
import { useStyles } from './styles';

const MODES = ['set', 'shift'];
const EMPTY_SHIFT = { direction: 'later', years: '', days: '', hours: '', minutes: '' };

/** An mtime is shown in the grid, but is no date to correct. */
const getKnownDate = (file) => file.correctedDate ?? file.takenAt;

/**
 * Asks how the dates of `photoCount` photos change, and shows the result on `previewFiles`. Closes
 * with `{ mode: 'set', date }`, `{ mode: 'shift', amount }`, `{ mode: 'reset' }` or undefined.
 */
export function DateSheet({ photoCount, previewFiles, canReset, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [mode, setMode] = useState(MODES[0]);
  const [dateFields, setDateFields] = useState(() =>
    toDateFields((photoCount === 1 && getKnownDate(previewFiles[0])) || ''),
  );
  const [shiftFields, setShiftFields] = useState(EMPTY_SHIFT);
  const isSet = mode === 'set';
  const { date, amount, invalidPart } = isSet
    ? parseDateFields(dateFields)
    : parseShiftFields(shiftFields);
  const getNewDate = (file) => date ?? (amount && shiftPartialDate(getKnownDate(file), amount));

  return (
    <Sheet title={t('dates:title', { count: photoCount })} onDismiss={onClose}>
      <View style={styles.form}>
        <SegmentedControl
          label={t('dates:action')}
          options={MODES.map((value) => ({ value, title: t(`dates:modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {isSet ? (
          <SetFields fields={dateFields} invalidPart={invalidPart} onChange={setDateFields} />
        ) : (
          <ShiftFields fields={shiftFields} onChange={setShiftFields} />
        )}
        <AppText
          aria-live="polite"
          variant={invalidPart ? 'captionStrong' : 'caption'}
          color={invalidPart ? 'dangerText' : 'secondaryText'}
        >
          {invalidPart ? t(`dates:invalid.${invalidPart}`) : t(`dates:hints.${mode}`)}
        </AppText>
        <View>
          {previewFiles.map((file) => (
            <DateChangeRow
              key={file.rowId}
              file={file}
              oldDate={isSet ? file.displayDate : (getKnownDate(file) ?? '')}
              newDate={getNewDate(file)}
              showsTime={!isSet || hasTimeOfDay(date ?? '')}
            />
          ))}
        </View>
        <AppText variant="caption" color="secondaryText">
          {t('dates:note')}
        </AppText>
        <Button
          variant="primary"
          title={t(`dates:confirm.${mode}`)}
          isDisabled={!date && !amount}
          onPress={() => onClose({ mode, date, amount })}
        />
        {canReset && (
          <Button
            size="small"
            title={t('dates:reset')}
            onPress={() => onClose({ mode: 'reset' })}
          />
        )}
      </View>
    </Sheet>
  );
}
