import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/atoms';
import { useTagActions } from '@/screens/Tags/useTagActions';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';

/** Adds or removes the last-used tag in one tap. */
function LastTagChipView({ file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { toggleTag } = useTagActions();
  const tag = useAppStores().settings.values.lastUsedTag;
  if (!tag) {
    return null;
  }

  const isTagged = file.tags.includes(tag);
  return (
    <Chip
      role="checkbox"
      aria-checked={isTagged}
      label={t('viewer:lastTag', { tag })}
      title={tag}
      icon={isTagged ? 'tag' : 'tag-plus-outline'}
      variant={isTagged ? 'inverted' : 'plain'}
      onPress={() => toggleTag(file, tag)}
      style={styles.tagChip}
    />
  );
}

export const LastTagChip = observer(LastTagChipView);
