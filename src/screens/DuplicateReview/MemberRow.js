import { observer } from 'mobx-react-lite';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, StatusLabel, Thumbnail, Touchable } from '@/components/atoms';
import { SOURCE_KIND_ICONS } from '@/screens/sourceKindIcons';
import { useAppStores } from '@/store/AppContext';
import { useStyles } from './styles';
import { joinTexts, PATH_SEPARATOR } from './texts';
import { useFormatMember } from './useFormatMember';

// Below this width of a row's texts, its status moves under them.
const MIN_TEXT_WIDTH = 140;

/** Each segment is a text of its own, so that a line breaks at a separator and not at a hyphen. */
function PathText({ text }) {
  const styles = useStyles();
  const segments = text.split(PATH_SEPARATOR);
  return (
    <View style={styles.path}>
      {segments.map((segment, index) => (
        <AppText key={index} variant="chip" style={styles.shrinking}>
          {index < segments.length - 1 ? `${segment}\u00a0/` : segment}
        </AppText>
      ))}
    </View>
  );
}

/**
 * One file of a group. Identical files differ only in their location, so their rows show no picture
 * and no size. `pathText` is empty for such a file in the root of its source.
 */
function MemberRowView({ member, file, groupState, pathText, isIdentical, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const source = useAppStores().sources.getSource(file.sourceId);
  const formatMember = useFormatMember();
  const texts = formatMember({ member, file, groupState });
  const captions = [
    !isIdentical && joinTexts([texts.dimensions, texts.size]),
    joinTexts([pathText && source?.name, texts.pair]),
  ].filter(Boolean);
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
      texts.pair,
    ],
    ', ',
  );

  return (
    <Touchable label={label} style={styles.member} onPress={() => onPress(texts.directory)}>
      {isIdentical ? (
        <View style={styles.sourceIcon}>
          <Icon name={SOURCE_KIND_ICONS[source?.kind ?? 'local']} />
        </View>
      ) : (
        <Thumbnail file={file} style={styles.thumbnail} />
      )}
      <View style={styles.memberBody}>
        <View style={[styles.memberTexts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <PathText text={pathText || (source?.name ?? '')} />
          {captions.map((caption) => (
            <AppText key={caption} variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ))}
          {texts.advantages && (
            <AppText variant="captionStrong" color="dangerText">
              {texts.advantages}
            </AppText>
          )}
          {texts.reason && <AppText variant="captionStrong">{texts.reason}</AppText>}
        </View>
        <StatusLabel title={texts.status} variant={texts.statusVariant} style={styles.status} />
      </View>
    </Touchable>
  );
}

export const MemberRow = observer(MemberRowView);
