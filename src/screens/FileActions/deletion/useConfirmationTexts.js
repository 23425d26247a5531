import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useOperationTexts } from '../useOperationTexts';

/** The texts of the confirmation for `plan`, whose figures are in `summary`. */
export function useConfirmationTexts(plan, summary) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { formatName } = useOperationTexts();
  const { sources } = useAppServices();

  // Hermes has no Intl.ListFormat.
  const formatList = (texts) =>
    texts.length > 1
      ? t('trash:delete.list', { start: texts.slice(0, -1).join(', '), last: texts.at(-1) })
      : texts[0];
  const formatSources = (sourceIds) =>
    formatList([...sourceIds].map((sourceId) => formatName({ sourceId, path: '' })));

  function formatContents() {
    const kindTexts = Object.entries(summary.countsByKind)
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => t(`trash:delete.kinds.${kind}`, { count }));
    const values = { kinds: formatList(kindTexts), size: formatBytes(summary.sizeBytes) };
    if (!plan.directory) {
      return t('trash:delete.contents', { ...values, sources: formatSources(summary.sourceIds) });
    }
    const name = formatName(plan.directory.from);
    return summary.fileCount === 0
      ? t('trash:delete.emptyDirectory', { name })
      : t('trash:delete.directoryContents', { ...values, name });
  }

  /** `permanentTitle` is undefined where the system trash takes everything. */
  function getMethodTexts() {
    const { fileCount, sizeBytes, sourceIds } = summary.withoutSystemTrash;
    const choice = t('trash:method.choice', { size: formatBytes(sizeBytes) });
    if (plan.items.every((item) => item.isPermanent)) {
      const explanation = `${t('trash:method.none')} ${choice}`;
      return { explanation, permanentTitle: t('trash:method.permanent') };
    }
    if (fileCount > 0) {
      const split = t('trash:method.mixed', {
        count: fileCount,
        sources: formatSources(sourceIds),
      });
      const permanentTitle = t('trash:method.somePermanent', { fileCount });
      return { explanation: `${split} ${choice}`, permanentTitle };
    }
    const isUnknown = ({ from }) => sources.getSource(from.sourceId)?.trashSupport === 'unknown';
    return {
      explanation: plan.items.some(isUnknown)
        ? t('trash:method.unknown')
        : t('trash:method.system'),
    };
  }

  return {
    title: plan.directory
      ? t('trash:delete.directoryTitle')
      : t('trash:delete.title', { count: summary.fileCount }),
    contents: formatContents(),
    ...getMethodTexts(),
  };
}
