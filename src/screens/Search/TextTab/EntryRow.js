import { AppText } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { formatPath, getParentPath, joinPath } from '@/core/paths';
import { useAppServices } from '@/store/AppContext';
import { useEntryPresentation } from './useEntryPresentation';

/** An entry of the vocabulary with its count. A directory also says where it is. */
export function EntryRow({ entry, onSelect }) {
  const { sources } = useAppServices();
  const { icon, title, countText, label } = useEntryPresentation()(entry);
  const source = entry.type === 'directory' ? sources.getSource(entry.sourceId) : null;
  const location = source ? joinPath(source.name, getParentPath(entry.path)) : undefined;

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={location ? formatPath(location) : undefined}
      label={location ? `${label}, ${location}` : label}
      trailing={
        <AppText variant="caption" color="secondaryText">
          {countText}
        </AppText>
      }
      onPress={() => onSelect(entry)}
    />
  );
}
