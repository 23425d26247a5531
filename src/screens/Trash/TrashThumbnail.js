import { Image } from 'expo-image';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/atoms';
import { getBaseName } from '@/core/paths';
import { useAppServices } from '@/store/AppContext';
import { useTrashThumbnailQuery } from '@/store/queries/trashQueries';
import { useStyles } from './styles';

const PLACEHOLDER_ICONS = { image: 'image-outline', video: 'movie-outline' };

/** The thumbnail of a trashed file or, where there is none, its kind and name. */
export function TrashThumbnail({ file, isAvailable, contentFit = 'cover', children }) {
  const styles = useStyles();
  const { appStorage } = useAppServices();
  const { data: uri, isPending } = useTrashThumbnailQuery(file, { isAvailable });

  return (
    <View style={styles.thumbnail}>
      {uri && (
        <Image
          source={{ uri: appStorage.getDisplayUri(uri) }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit={contentFit}
          draggable={false}
          accessibilityLabel=""
          style={[styles.image, !isAvailable && styles.unavailable]}
        />
      )}
      {!uri && !isPending && (
        <>
          <Icon name={PLACEHOLDER_ICONS[file.mediaType] ?? 'file-outline'} color="secondaryText" />
          <AppText variant="badge" color="secondaryText" numberOfLines={2} style={styles.tileName}>
            {getBaseName(file.path)}
          </AppText>
        </>
      )}
      {children}
    </View>
  );
}
