import { useRef, useState } from 'react';
import { useToast } from '@/components/hooks';
import { useOperationTexts } from '../useOperationTexts';

const FIRST_CHOICE = { partName: 'all', includesCompanions: false };

function getChoiceName({ partName, includesCompanions }) {
  return partName === 'all' && includesCompanions ? 'companions' : partName;
}

/**
 * The `choice` of a delete confirmation and its `selection`, which change together once
 * `loadSelection(choiceName)` has resolved. Its progress dialog covers the confirmation meanwhile.
 * After a failure or Cancel, both stay as they were.
 */
export function useChosenSelection(firstSelection, loadSelection) {
  const { showError } = useToast();
  const { addSourceName } = useOperationTexts();
  const selectionsByName = useRef({ all: firstSelection });
  const [chosen, setChosen] = useState({ choice: FIRST_CHOICE, selection: firstSelection });

  async function changeChoice(changes) {
    const choice = { ...chosen.choice, ...changes };
    const choiceName = getChoiceName(choice);
    try {
      selectionsByName.current[choiceName] ??= await loadSelection(choiceName);
      setChosen({ choice, selection: selectionsByName.current[choiceName] });
    } catch (error) {
      showError(addSourceName(error));
    }
  }

  return { ...chosen, changeChoice };
}
