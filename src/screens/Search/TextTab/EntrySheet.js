import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { Sheet } from '@/components/molecules';
import { EntryRow } from './EntryRow';

/** Lists all `entries`, and closes with the chosen one or undefined. */
export function EntrySheet({ title, entries, onClose }) {
  return (
    <Sheet isFullHeight title={title} onDismiss={onClose}>
      <BottomSheetFlatList
        data={entries}
        keyExtractor={({ type, text }) => `${type}:${text}`}
        renderItem={({ item }) => <EntryRow entry={item} onSelect={onClose} />}
      />
    </Sheet>
  );
}
