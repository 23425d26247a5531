import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { hasFailed } from '@/services/fileOperations/items';
import { getParent } from '@/services/fileOperations/locations';
import { useStyles } from './styles';

const STATE_ICONS = { done: 'check', skipped: 'equal', failed: 'alert', pending: 'minus' };

function getRowState(item) {
  if (hasFailed(item)) {
    return 'failed';
  }
  return item.state in STATE_ICONS ? item.state : 'pending';
}

/** One file of an operation: its name, where it was, and what became of it. */
export function FileResultRow({ item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatFailure, formatLocation, formatName } = useOperationTexts();
  const from = item.plannedFrom ?? item.from;
  const [oldName, newName] = [from, item.to ?? from].map(formatName);
  const rowState = getRowState(item);
  const color = rowState === 'failed' ? 'dangerText' : 'foreground';
  const name = oldName === newName ? oldName : t('operations:nameChange', { oldName, newName });
  const directory = formatLocation(getParent(from));

  function formatResult() {
    if (rowState !== 'failed') {
      return t(`operations:recent.fileStates.${rowState}`);
    }
    // The failure of a source is this file's own reason too.
    return item.blockerName && item.errorSourceId === undefined
      ? t('operations:recent.blocked', { name: item.blockerName })
      : formatFailure(item);
  }

  const result = formatResult();

  return (
    <View accessible aria-label={[name, directory, result].join(', ')} style={styles.fileRow}>
      <Icon name={STATE_ICONS[rowState]} size={20} color={color} />
      <View style={styles.fileTexts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {directory}
        </AppText>
        {rowState !== 'done' && (
          <AppText variant="captionStrong" color={color}>
            {result}
          </AppText>
        )}
      </View>
    </View>
  );
}
