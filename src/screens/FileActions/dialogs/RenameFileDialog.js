import { useTranslation } from 'react-i18next';
import { getSharedStem } from '@/formats/companions';
import { getExtensions } from '@/services/fileOperations/fileNames';
import { NameChanges } from './NameChanges';
import { NameDialog } from './NameDialog';

/** Asks for the name of the one group in `groups`, and shows the files that follow. */
export function RenameFileDialog({ groups, baseName, onClose }) {
  const { t } = useTranslation();
  const [{ name }, ...followers] = groups[0].members;

  const renderPreview = (stem) => (
    <NameChanges
      title={t('operations:rename.followers')}
      changes={followers.map((member) => ({
        oldName: member.name,
        newName: stem + getExtensions(member.name),
      }))}
    />
  );

  return (
    <NameDialog
      title={t('operations:rename.fileTitle')}
      confirmTitle={t('operations:kinds.rename')}
      baseName={baseName ?? getSharedStem(name)}
      extension={getExtensions(name)}
      renderPreview={followers.length > 0 ? renderPreview : undefined}
      onClose={onClose}
    />
  );
}
