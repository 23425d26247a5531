import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, IconButton, SegmentedControl, Touchable } from '@/components/atoms';
import { FIELD_PRESENTATION } from '@/screens/fieldPresentation';
import {
  createFilterRow,
  getChoices,
  getFilterType,
  hasSuggestions,
  parseRow,
} from '@/services/search/filterRows';
import { ChoiceInput } from './ChoiceInput';
import { DateRangeInput } from './DateRangeInput';
import { useStyles } from './styles';
import { IndexSuggestions, PresetSuggestions } from './Suggestions';
import { useChooseField } from './useChooseField';
import { NumberRangeInput, TextValueInput } from './ValueInputs';

const MIN_VALUE_WIDTH = 280;

const OPERATORS = ['and', 'or'];

const VALUE_INPUTS = {
  text: TextValueInput,
  wholeText: TextValueInput,
  integer: NumberRangeInput,
  megabytes: NumberRangeInput,
  ratio: NumberRangeInput,
  day: DateRangeInput,
  kind: ChoiceInput,
  rating: ChoiceInput,
};

function NegationToggle({ isNegated, fieldTitle, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isNegated ? 'onDanger' : 'background';
  return (
    <Touchable
      role="switch"
      label={`${fieldTitle}: ${t('search:filters.isNot')}`}
      aria-checked={isNegated}
      style={[styles.negation, isNegated && styles.activeNegation]}
      onPress={() => onChange({ isNegated: !isNegated })}
    >
      <AppText variant="label" color={color}>
        {isNegated ? t('search:filters.isNot') : t('search:filters.is')}
      </AppText>
      <Icon name="swap-horizontal" size={18} color={color} />
    </Touchable>
  );
}

export function FilterRow({
  control,
  index,
  scope,
  isFocused,
  onFocus,
  onChange,
  onRemove,
  onLayout,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const chooseField = useChooseField();
  const row = useWatch({ control, name: `rows.${index}` });
  const { filter, errorName } = parseRow(row);
  const fieldTitle = t(`search:filters.fields.${row.field}`);
  const ValueInput = VALUE_INPUTS[getFilterType(row.field)];
  const { presets } = FIELD_PRESENTATION[row.field];
  const showsSuggestions = (isFocused || !filter) && !row.isExact;

  async function changeField() {
    const field = await chooseField(row.field);
    if (field && field !== row.field) {
      const text = getChoices(field) || getChoices(row.field) ? '' : row.text;
      onChange({ ...createFilterRow(field, row.operator), isNegated: row.isNegated, text });
    }
  }

  return (
    <>
      {index > 0 && (
        <SegmentedControl
          label={t('search:filters.operatorLabel')}
          options={OPERATORS.map((value) => ({
            value,
            title: t(`search:filters.operators.${value}`),
          }))}
          value={row.operator}
          style={styles.operator}
          onChange={(operator) => onChange({ operator })}
        />
      )}
      <View style={styles.rowWithHints} onLayout={onLayout}>
        <View style={[styles.row, errorName && styles.invalidRow]}>
          <View style={styles.condition}>
            <Touchable
              label={t('search:filters.changeField', { field: fieldTitle })}
              style={styles.field}
              onPress={changeField}
            >
              <AppText variant="label" color="background" style={styles.fieldTitle}>
                {fieldTitle}
              </AppText>
              <Icon name="menu-down" color="background" />
            </Touchable>
            <NegationToggle isNegated={row.isNegated} fieldTitle={fieldTitle} onChange={onChange} />
          </View>
          <View style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * Math.max(1, fontScale) }]}>
            <ValueInput row={row} fieldTitle={fieldTitle} onFocus={onFocus} onChange={onChange} />
            <IconButton
              icon="close"
              size={20}
              label={t('search:filters.removeNamed', { filter: fieldTitle })}
              onPress={onRemove}
            />
          </View>
        </View>
        {errorName && (
          <AppText role="alert" aria-live="polite" variant="chip" color="dangerText">
            {t(`search:filters.invalid.${errorName}`)}
          </AppText>
        )}
        {showsSuggestions && hasSuggestions(row.field) && (
          <IndexSuggestions
            key={row.field}
            scope={scope}
            row={row}
            onSelect={(text) => onChange({ text, isExact: true })}
          />
        )}
        {showsSuggestions && presets && (
          <PresetSuggestions
            presets={presets}
            onSelect={(value) => onChange({ minimum: value, maximum: value })}
          />
        )}
      </View>
    </>
  );
}
