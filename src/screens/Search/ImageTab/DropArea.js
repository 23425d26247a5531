import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton } from '@/components/atoms';
import { LoadingState } from '@/components/molecules';
import { useAppServices } from '@/store/AppContext';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

function DropHint() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.hint}>
      {!isShortWindow && <Icon name="image-search-outline" size={48} />}
      <AppText variant="heading" style={styles.hintText}>
        {t('search:image.emptyTitle')}
      </AppText>
      <AppText color="secondaryText" style={styles.hintText}>
        {t('search:image.emptyMessage')}
      </AppText>
    </View>
  );
}

function ReferencePreview({ reference, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { appStorage } = useAppServices();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <Image
        source={{ uri: appStorage.getDisplayUri(reference.thumbnailUri) }}
        cachePolicy="memory"
        contentFit="contain"
        draggable={false}
        accessibilityLabel={t('search:image.reference')}
        style={[styles.image, isShortWindow && styles.shortImage]}
      />
      <View style={styles.nameRow}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {reference.name || t('search:image.reference')}
        </AppText>
        <IconButton icon="close" label={t('search:image.remove')} onPress={onRemove} />
      </View>
    </>
  );
}

/** Shows the reference image, and takes a new one that is dropped from another app. */
export function DropArea({ reference, isLoading, onDrop, onCancel, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { DragDropView } = useAppServices().platformComponents;
  const isShortWindow = useIsShortWindow();
  const [isHovered, setIsHovered] = useState(false);

  function handleDrop({ assets }) {
    setIsHovered(false);
    onDrop(assets);
  }

  return (
    <DragDropView
      testID="reference-drop-area"
      onEnter={() => setIsHovered(true)}
      onExit={() => setIsHovered(false)}
      // Neither platform sends onExit for a drag that ends inside without a usable file.
      onDragEnd={() => setIsHovered(false)}
      onDrop={handleDrop}
    >
      <View
        style={[
          styles.area,
          isShortWindow && styles.shortArea,
          !reference && styles.emptyArea,
          isHovered && styles.hoveredArea,
        ]}
      >
        {isLoading && <LoadingState title={t('search:image.loading')} onCancel={onCancel} />}
        {!isLoading && !reference && <DropHint />}
        {!isLoading && reference && <ReferencePreview reference={reference} onRemove={onRemove} />}
      </View>
    </DragDropView>
  );
}
