import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Thumbnail } from '@/components/atoms';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { useAppStores } from '@/store/AppContext';
import { ReviewRow } from './ReviewRow';
import { useStyles } from './styles';
import { joinTexts } from './texts';
import { useFormatMember } from './useFormatMember';

/**
 * One file of a group. When the group `isIdentical`, its header shows the picture and the size.
 * `pathText` is empty for a file in the root of its source that the header names. A file that
 * `repeatsPrevious` has the bytes of the row above and shares its thumbnail. With
 * `companionExtensions`, the row also stands for the other parts of the file's pair.
 */
function MemberRowView({
  member,
  file,
  groupState,
  companionExtensions,
  pathText,
  isIdentical,
  isSourceShown,
  repeatsPrevious,
  onPress,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const source = useAppStores().sources.getSource(file.sourceId);
  const formatMember = useFormatMember();
  const texts = formatMember({ member, file, groupState });
  const pairText =
    companionExtensions.length > 0
      ? [file.ext, ...companionExtensions].join(' + ').toUpperCase()
      : texts.pair;
  const identicalText = !isIdentical && repeatsPrevious && t('duplicates:member.identical');
  const label = joinTexts(
    [
      file.name,
      texts.status,
      texts.advantages,
      texts.reason,
      texts.dimensions,
      joinTexts([texts.size, texts.format]),
      texts.date,
      texts.directory,
      pairText,
      identicalText,
    ],
    ', ',
  );

  function renderLeading() {
    if (isIdentical) {
      return <Icon name={SOURCE_KIND_ICONS[source?.kind ?? 'local']} style={styles.sourceIcon} />;
    }
    return repeatsPrevious ? (
      <View style={styles.sharedThumbnail}>
        <Icon name="equal" />
      </View>
    ) : (
      <Thumbnail file={file} style={styles.thumbnail} />
    );
  }

  return (
    <ReviewRow
      leading={renderLeading()}
      pathText={pathText || (source?.name ?? '')}
      captions={[
        !isIdentical && joinTexts([texts.dimensions, texts.size]),
        joinTexts([isSourceShown && pathText && source?.name, pairText]),
      ]}
      status={texts.status}
      statusVariant={texts.statusVariant}
      label={label}
      onPress={() => onPress(texts.directory)}
    >
      {texts.advantages && (
        <AppText variant="captionStrong" color="dangerText">
          {texts.advantages}
        </AppText>
      )}
      {texts.reason && <AppText variant="captionStrong">{texts.reason}</AppText>}
    </ReviewRow>
  );
}

export const MemberRow = observer(MemberRowView);
