import { Checkbox } from '@/components/atoms';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';

/**
 * Closes with the `value` of the chosen item, or undefined. An item is
 * `{ value, title, subtitle, icon, isDanger, isDisabled }`. With `selectedValue` it is one choice.
 */
export function MenuSheet({ title, titleVariant, items, selectedValue, onClose }) {
  const isChoice = selectedValue !== undefined;
  return (
    <Sheet title={title} titleVariant={titleVariant} onDismiss={onClose}>
      {items.map(({ value, isDanger, ...rowProps }, index) => (
        <ListRow
          key={index}
          role={isChoice ? 'radio' : 'button'}
          aria-checked={isChoice ? value === selectedValue : undefined}
          trailing={isChoice && value === selectedValue && <Checkbox checked />}
          color={isDanger ? 'dangerText' : 'foreground'}
          onPress={() => onClose(value)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
