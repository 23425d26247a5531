import { useTranslation } from 'react-i18next';
import { getSharedStem } from '@/formats/companions';
import { getExtensions, removeTypedExtension } from '@/services/fileOperations/fileNames';
import { getNewNames } from '@/services/fileOperations/planning/groupNames';
import { NameChanges } from './NameChanges';
import { NameDialog } from './NameDialog';

/** Asks for the name of the one group in `groups`, and shows the files that are renamed with it. */
export function RenameFileDialog({ groups, baseName, onClose }) {
  const { t } = useTranslation();
  const [{ members }] = groups;
  const names = members.map((member) => member.name);
  const [name] = names;

  function renderPreview(text) {
    const newNames = getNewNames(members, () => removeTypedExtension(text, names));
    const changes = names.map((oldName, index) => ({ oldName, newName: newNames[index] }));
    return <NameChanges title={t('operations:rename.relatedFiles')} changes={changes.slice(1)} />;
  }

  return (
    <NameDialog
      title={t('operations:rename.fileTitle')}
      confirmTitle={t('operations:kinds.rename')}
      baseName={baseName ?? getSharedStem(name)}
      extension={getExtensions(name)}
      renderPreview={members.length > 1 ? renderPreview : undefined}
      onClose={onClose}
    />
  );
}
