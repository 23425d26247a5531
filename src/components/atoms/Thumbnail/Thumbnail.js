import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

function toHexColor(packedColor) {
  return `#${packedColor.toString(16).padStart(6, '0')}`;
}

/** Stands for the picture of a file whose format this phone cannot decode. */
function FileKindLabel({ file }) {
  const styles = useStyles();
  const iconName = file.mediaType === 'video' ? 'file-video-outline' : 'file-image-outline';
  return (
    <View aria-hidden style={styles.kindLabel}>
      <Icon name={iconName} size={20} color="secondaryText" />
      <AppText variant="smallLabel" color="secondaryText" numberOfLines={1}>
        {file.ext}
      </AppText>
    </View>
  );
}

/** The cached thumbnail of `file` over its mean color; greyed while its source is unavailable. */
function ThumbnailView({ file, style, children }) {
  const styles = useStyles();
  const { appStorage, indexing, thumbnails } = useAppServices();
  const { sources } = useAppStores();

  return (
    <View style={[styles.frame, style]}>
      {file?.thumbnailName && (
        <Image
          source={{ uri: appStorage.getDisplayUri(thumbnails.getThumbnailUri(file.thumbnailName)) }}
          recyclingKey={file.thumbnailName}
          cachePolicy="memory"
          contentFit="cover"
          draggable={false}
          accessibilityLabel=""
          onError={() => indexing.renewThumbnail(file)}
          style={[
            styles.image,
            file.placeholderColor !== null && {
              backgroundColor: toHexColor(file.placeholderColor),
            },
            !sources.isAvailable(file.sourceId) && styles.unavailable,
          ]}
        />
      )}
      {file?.indexState === 'failed' && !file.thumbnailName && (
        <Icon name="image-broken-variant" color="secondaryText" />
      )}
      {file?.isUndecodable && <FileKindLabel file={file} />}
      {children}
    </View>
  );
}

export const Thumbnail = observer(ThumbnailView);
