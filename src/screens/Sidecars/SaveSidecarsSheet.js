import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar } from '@/components/atoms';
import { ListRow, Notice, Section, Sheet } from '@/components/molecules';
import { useUnsavedCounts } from '@/store/queries/sidecarQueries';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

function UnsavedChanges({ rawCount, otherCount, onSave }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="bodyStrong">
          {t('sidecars:unsaved', { count: rawCount + otherCount })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('sidecars:explanation')}
        </AppText>
      </View>
      <Button variant="primary" title={t('sidecars:save')} onPress={onSave} />
      <Section title={t('sidecars:readers.title')}>
        {rawCount > 0 && (
          <ListRow
            icon="camera-iris"
            title={t('sidecars:readers.raw', { count: rawCount })}
            subtitle={t('sidecars:readers.rawPrograms')}
          />
        )}
        {otherCount > 0 && (
          <ListRow
            icon="image-outline"
            title={t('sidecars:readers.other', { count: otherCount })}
            subtitle={t('sidecars:readers.otherPrograms')}
          />
        )}
      </Section>
    </>
  );
}

function SheetBody({ scope, onClose }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { query, progress } = useUnsavedCounts(scope);
  const { data: counts, error, refetch } = query;

  if (error) {
    return (
      <>
        <Notice title={formatError(error)} />
        <Button title={t('common:retry')} onPress={() => refetch()} />
      </>
    );
  }
  if (!counts) {
    return (
      <>
        <AppText color="secondaryText">{t('sidecars:counting')}</AppText>
        <ProgressBar label={t('sidecars:counting')} progress={progress} />
      </>
    );
  }
  if (counts.rawCount + counts.otherCount === 0) {
    return (
      <Notice
        icon="check"
        iconColor="foreground"
        title={t('sidecars:nothing.title')}
        message={t('sidecars:nothing.message')}
      />
    );
  }
  return <UnsavedChanges {...counts} onSave={() => onClose(true)} />;
}

/** Says what a save of `scope` would write, and who reads it. Closes with true to save. */
export function SaveSidecarsSheet({ scope, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Sheet title={t('sidecars:action')} onDismiss={onClose}>
      <View style={styles.body}>
        <SheetBody scope={scope} onClose={onClose} />
      </View>
    </Sheet>
  );
}
