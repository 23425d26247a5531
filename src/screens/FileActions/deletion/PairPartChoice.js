import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SegmentedControl } from '@/components/atoms';
import { useStyles } from './styles';

/** Chooses between all selected files and one of `partNames` of the pairs among them. */
export function PairPartChoice({ partNames, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const options = ['all', ...partNames].map((name) => ({
    value: name,
    title: t(`trash:delete.parts.${name}.title`),
    label: t(`trash:delete.parts.${name}.label`),
  }));

  return (
    <View style={styles.copyNotes}>
      <SegmentedControl
        label={t('trash:delete.partChoice')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <AppText aria-live="polite" variant="caption" color="secondaryText">
        {t(`trash:delete.parts.${value}.explanation`)}
      </AppText>
    </View>
  );
}
