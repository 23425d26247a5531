import { useTranslation } from 'react-i18next';
import { useOverlays, useProgressDialog, useToast } from '@/components/hooks';
import { ConfirmDialog, MenuSheet } from '@/components/molecules';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppServices } from '@/store/AppContext';

/** Returns `addSource()`: the picker and its follow-up questions. Resolves true once added. */
export function useAddSource() {
  const { t } = useTranslation();
  const { fileSystem, sources } = useAppServices();
  const { showOverlay } = useOverlays();
  const { showError } = useToast();
  const runWithProgress = useProgressDialog();
  const ensureLocationAccess = useLocationAccess();

  /** Resolves with reconnect, add, or undefined when the user backs out. */
  async function chooseAction({ matchingSource, locationKey, isCloudBacked }) {
    if (matchingSource?.locationKey === locationKey) {
      return 'reconnect';
    }
    if (matchingSource) {
      return showOverlay(MenuSheet, {
        title: t('sources:match.title', { name: matchingSource.name }),
        items: [
          {
            value: 'reconnect',
            icon: 'link-variant',
            title: t('sources:match.reconnect'),
            subtitle: t('sources:match.reconnectHint'),
          },
          {
            value: 'add',
            icon: 'content-copy',
            title: t('sources:match.add'),
            subtitle: t('sources:match.addHint'),
          },
        ],
      });
    }
    const isConfirmed =
      !isCloudBacked ||
      (await showOverlay(ConfirmDialog, {
        title: t('sources:cloud.title'),
        message: t('sources:cloud.message'),
        confirmTitle: t('sources:cloud.confirm'),
      }));
    return isConfirmed ? 'add' : undefined;
  }

  async function pickAndAdd() {
    const accessToken = await fileSystem.pickDirectory();
    if (accessToken === null) {
      return false;
    }
    const directory = await runWithProgress(t('sources:checking'), (options) =>
      sources.inspectDirectory(accessToken, options),
    );
    const actionName = await chooseAction(directory);
    if (actionName === 'reconnect') {
      await sources.relocateSource(directory.matchingSource.id, directory.accessToken);
    } else if (actionName === 'add') {
      // Asking first saves reading every file twice. A refusal does not prevent indexing.
      await ensureLocationAccess();
      await sources.addSource(directory.accessToken);
    } else {
      await sources.releaseUnusedAccess(directory);
    }
    return actionName !== undefined;
  }

  return () => pickAndAdd().catch(showError);
}
