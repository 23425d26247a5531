import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, SegmentedControl, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { MenuSheet, TextField } from '@/components/molecules';
import { MAX_FONT_SCALES } from '@/theme';
import { SHIFT_UNITS } from './dateForm';
import { useStyles } from './styles';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const DIRECTIONS = ['earlier', 'later'];
const EMPTY_TEXT = '–';

function formatMonth(language, month, style) {
  const format = new Intl.DateTimeFormat(language, { month: style, timeZone: 'UTC' });
  const name = format.format(new Date(`2000-${month}-15T00:00:00Z`));
  return name[0].toUpperCase() + name.slice(1);
}

/** `width` is the least that the field needs at the normal text size. */
function LabelledField({ label, width, children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.field, { flexBasis: width * fontScale }]}>
      <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

function NumberField({ name, width, fields, invalidPart, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const label = t(`dates:fields.${name}`);
  return (
    <LabelledField label={label} width={width}>
      <TextField
        label={label}
        value={fields[name]}
        isInvalid={invalidPart === name}
        placeholder={EMPTY_TEXT}
        keyboardType="number-pad"
        selectTextOnFocus
        onChangeText={(text) => onChange({ ...fields, [name]: text })}
        {...inputProps}
      />
    </LabelledField>
  );
}

function MonthField({ fields, invalidPart, onChange }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { showOverlay } = useOverlays();
  const label = t('dates:fields.month');
  const getTitle = (month) =>
    month === '' ? t('dates:unknownMonth') : formatMonth(i18n.language, month, 'long');

  async function chooseMonth() {
    const items = ['', ...MONTHS].map((value) => ({ value, title: getTitle(value) }));
    const month = await showOverlay(MenuSheet, {
      title: label,
      items,
      selectedValue: fields.month,
    });
    onChange({ ...fields, month: month ?? fields.month });
  }

  return (
    <LabelledField label={label} width={68}>
      <Touchable
        label={`${label}: ${getTitle(fields.month)}`}
        onPress={chooseMonth}
        style={[styles.monthButton, invalidPart === 'month' && styles.invalidMonth]}
      >
        <AppText
          variant="bodyStrong"
          color={fields.month === '' ? 'secondaryText' : 'foreground'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.input}
          style={styles.monthText}
        >
          {fields.month === '' ? EMPTY_TEXT : formatMonth(i18n.language, fields.month, 'short')}
        </AppText>
      </Touchable>
    </LabelledField>
  );
}

/** `fields` holds the texts that parseDateFields reads, and `invalidPart` is its verdict. */
export function SetFields(fieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.fields}>
      <NumberField name="year" width={70} maxLength={4} {...fieldProps} />
      <MonthField {...fieldProps} />
      <NumberField name="day" width={52} maxLength={2} {...fieldProps} />
      <NumberField name="time" width={74} keyboardType="numbers-and-punctuation" {...fieldProps} />
    </View>
  );
}

/** `fields` holds the texts that parseShiftFields reads. */
export function ShiftFields({ fields, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        {SHIFT_UNITS.map((name) => (
          <NumberField
            key={name}
            name={name}
            width={64}
            maxLength={3}
            fields={fields}
            onChange={onChange}
          />
        ))}
      </View>
      <SegmentedControl
        label={t('dates:direction')}
        options={DIRECTIONS.map((value) => ({ value, title: t(`dates:directions.${value}`) }))}
        value={fields.direction}
        onChange={(direction) => onChange({ ...fields, direction })}
      />
    </>
  );
}
