import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/atoms';
import { useToast } from '@/components/hooks';
import { Sheet } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

function ServerAddress({ host }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clipboard } = useAppServices();
  const { showToast, showError } = useToast();
  const address = `smb://${host}`;

  function copyAddress() {
    clipboard.setText(address).then(() => showToast(t('sources:shares.copied')), showError);
  }

  return (
    <View style={styles.address}>
      <AppText selectable variant="bodyStrong" style={styles.addressText}>
        {address}
      </AppText>
      <IconButton icon="content-copy" label={t('sources:shares.copy')} onPress={copyAddress} />
    </View>
  );
}

/**
 * Says how the system connects to a share, since the app has no SMB client. `server` is optional.
 * Closes with true when the user goes on to the picker.
 */
export function ConnectSheet({ server, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { shareDiscovery } = useAppServices();
  const { showToast, showError } = useToast();
  const isAndroid = Platform.OS === 'android';
  const steps = [
    isAndroid ? t('sources:shares.androidStart') : t('sources:shares.iosStart'),
    t('sources:shares.signIn'),
    t('sources:shares.finish'),
  ];

  async function openFiles() {
    if (!(await shareDiscovery.openServer(server.host))) {
      showToast(t('sources:shares.openFailed'));
    }
  }

  return (
    <Sheet title={server?.name ?? t('sources:shares.connectManually')} onDismiss={onClose}>
      <View style={styles.sheetContent}>
        {server && <ServerAddress host={server.host} />}
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <AppText variant="heading" style={styles.stepNumber}>
              {formatNumber(index + 1)}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
        {server && !isAndroid && (
          <Button
            icon="open-in-new"
            title={t('sources:shares.openFiles')}
            onPress={() => openFiles().catch(showError)}
          />
        )}
        <Button variant="primary" title={t('sources:chooseFolder')} onPress={() => onClose(true)} />
      </View>
    </Sheet>
  );
}
