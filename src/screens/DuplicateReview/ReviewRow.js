import { useWindowDimensions, View } from 'react-native';
import { AppText, StatusLabel, Touchable } from '@/components/atoms';
import { useStyles } from './styles';
import { PATH_SEPARATOR } from './texts';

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
 * A file or a directory in a card: its path, `captions`, `children` and status. Empty captions are
 * left out. With `onPress` it is a control.
 */
export function ReviewRow({
  leading,
  pathText,
  captions,
  status,
  statusVariant,
  label,
  onPress,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.rowBody}>
        <View style={[styles.rowTexts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <PathText text={pathText} />
          {captions.filter(Boolean).map((caption) => (
            <AppText key={caption} variant="caption" color="secondaryText">
              {caption}
            </AppText>
          ))}
          {children}
        </View>
        <StatusLabel title={status} variant={statusVariant} style={styles.status} />
      </View>
    </>
  );

  return onPress ? (
    <Touchable label={label} style={styles.row} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}
