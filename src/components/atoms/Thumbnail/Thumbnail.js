import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

function toHexColor(packedColor) {
  return `#${packedColor.toString(16).padStart(6, '0')}`;
}

/** The cached thumbnail of `file` over its mean color; greyed while its source is unavailable. */
function ThumbnailView({ file, style, children }) {
  const styles = useStyles();
  const { appStorage, thumbnails } = useAppServices();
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
      {children}
    </View>
  );
}

export const Thumbnail = observer(ThumbnailView);
