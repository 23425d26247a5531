import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Icon, Thumbnail, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

const PROBLEM_ICONS = {
  inTrash: 'trash-can-outline',
  missing: 'file-question-outline',
  unavailable: 'power-plug-off-outline',
  notIndexed: 'timer-sand',
};

function FilledPicture({ slot, favorite }) {
  const styles = useStyles();
  const { coverFile, problem, targetType } = favorite;
  return (
    <Thumbnail file={coverFile} style={styles.picture}>
      {!coverFile && (
        <Icon name={PROBLEM_ICONS[problem] ?? 'folder-outline'} color="secondaryText" />
      )}
      <View style={styles.number}>
        <AppText variant="heading" color="onBadge" maxFontSizeMultiplier={1}>
          {slot}
        </AppText>
      </View>
      {targetType === 'directory' && <Badge icon="folder" style={styles.directoryBadge} />}
    </Thumbnail>
  );
}

function SlotTile({ slot, favorite, width, onPress, onLongPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = favorite ? favorite.name : t('favorites:emptySlot');
  const problemText = favorite?.problem && t(`favorites:problems.${favorite.problem}`);
  const description = [name, problemText].filter(Boolean).join(', ');

  return (
    <Touchable
      label={t('favorites:slotLabel', { slot, description })}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: t('favorites:clear.action', { slot }) }]
      }
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, { width }]}
    >
      {favorite ? (
        <FilledPicture slot={slot} favorite={favorite} />
      ) : (
        <View style={[styles.picture, styles.emptyPicture]}>
          <AppText variant="heading" color="secondaryText">
            {slot}
          </AppText>
        </View>
      )}
      {favorite && (
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </AppText>
      )}
      {problemText && (
        <AppText variant="badge" color="dangerText">
          {problemText}
        </AppText>
      )}
    </Touchable>
  );
}

/** The slots of useSlots. The handlers receive `{ slot, favorite }`. */
export function SlotGrid({ slots, onPress, onLongPressFilled }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const tileWidth = width > height ? '20%' : '33.33%';

  return (
    <View style={styles.grid}>
      {slots.map((slotState) => (
        <SlotTile
          key={slotState.slot}
          {...slotState}
          width={tileWidth}
          onPress={() => onPress(slotState)}
          onLongPress={
            slotState.favorite && onLongPressFilled ? () => onLongPressFilled(slotState) : undefined
          }
        />
      ))}
    </View>
  );
}
