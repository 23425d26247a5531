import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { Notice } from '@/components/molecules';
import { toWallClock } from '@/core/wallClock';
import { useOperationTexts } from '@/screens/FileActions/useOperationTexts';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';

const OUTDATED_NOTICES = {
  SOURCE_UNREACHABLE: {
    icon: 'power-plug-off-outline',
    titleKey: 'disconnected',
    hintKey: 'connect',
  },
  EMPTY_LISTING: { icon: 'alert', titleKey: 'emptied', hintKey: 'confirmEmpty' },
};
const NOT_SCANNED_NOTICE = { icon: 'history', titleKey: 'notScanned', hintKey: 'checkAgain' };

function OutdatedScanNotice({ sourceId, lastScan, errorCode }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = useOperationTexts().formatName({ sourceId, path: '' });
  const wallClock = toWallClock(lastScan);
  const values = { name, day: formatDate(wallClock, 'day'), time: formatDate(wallClock, 'time') };
  const { icon, titleKey, hintKey } = OUTDATED_NOTICES[errorCode] ?? NOT_SCANNED_NOTICE;

  return (
    <Notice
      icon={icon}
      title={t(`backup:outdated.${titleKey}`, values)}
      message={`${t('backup:outdated.lastScan', values)} ${t(`backup:outdated.${hintKey}`)}`}
    />
  );
}

/** Says what limits `result`, such as an old scan or a missing permission. */
function CheckNoticesView({ result }) {
  const { t } = useTranslation();
  const { sources } = useAppStores();
  const { showError } = useToast();
  const ensureLocationAccess = useLocationAccess();
  const { mayBeSameShare, outdatedScans, unchecked, unreadableDirectoryCount } = result;

  return (
    <>
      {outdatedScans.map((scan) => (
        <OutdatedScanNotice key={scan.sourceId} {...scan} />
      ))}
      {mayBeSameShare && <Notice title={t('backup:sameShare')} />}
      {unreadableDirectoryCount > 0 && (
        <Notice title={t('backup:unreadableDirectories', { number: unreadableDirectoryCount })} />
      )}
      {!sources.hasLocationAccess && unchecked.rowIds.length > 0 && (
        <Notice title={t('backup:location.title')} message={t('backup:location.message')}>
          <Button
            size="small"
            title={t('sources:location.continue')}
            onPress={() => ensureLocationAccess().catch(showError)}
          />
        </Notice>
      )}
    </>
  );
}

export const CheckNotices = observer(CheckNoticesView);
