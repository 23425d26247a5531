import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { createFilterRow } from '@/services/search/filterRows';
import { useAppStores } from '@/store/AppContext';

/** The form of filter rows. The store mirrors it, so that the rows narrow the other tabs too. */
export function useFilterForm() {
  const { search } = useAppStores();
  const form = useForm({ defaultValues: { rows: search.filterRows } });
  const { control, getValues, reset, setValue, subscribe } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => search.setFilterRows(getValues('rows').map((row) => ({ ...row }))),
      }),
    [getValues, search, subscribe],
  );

  // A Search screen higher in the stack may have changed the rows.
  useFocusEffect(
    useCallback(() => {
      if (JSON.stringify(getValues('rows')) !== JSON.stringify(search.filterRows)) {
        reset({ rows: search.filterRows });
      }
    }, [getValues, reset, search]),
  );

  function changeRow(index, changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(`rows.${index}.${name}`, value);
    }
  }

  function removeRow(index) {
    const rows = getValues('rows');
    // The next row inherits the OR operator; otherwise it would join the preceding group.
    if (rows[index].operator === 'or' && index + 1 < rows.length) {
      changeRow(index + 1, { operator: 'or' });
    }
    remove(index);
  }

  return {
    control,
    fields,
    changeRow,
    removeRow,
    addRow: (field) => append(createFilterRow(field), { shouldFocus: false }),
    resetRows: () => reset({ rows: [createFilterRow('camera')] }),
  };
}
