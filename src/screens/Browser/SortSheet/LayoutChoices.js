import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { isReversedStrip, selectLayoutSort } from '@/services/browsing/sorts';
import { LayoutPicture } from './LayoutPicture';
import { useStyles } from './styles';

/** Pressing the current strip reverses it. */
function LayoutChoice({ basis, shape, sort, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const key = `${basis}-${shape}`;
  const isCurrent = sort.key === key;
  const isReversible = isCurrent && shape === 'strip';
  const color = isCurrent ? 'background' : 'foreground';

  return (
    <Touchable
      role="radio"
      label={t(`browser:sort.layouts.${key}`)}
      aria-checked={isCurrent}
      accessibilityHint={isReversible ? t('browser:sort.reverseHint') : undefined}
      onPress={() => onChoose(selectLayoutSort(key, sort))}
      style={styles.layoutChoice}
    >
      <View aria-hidden style={styles.layoutPicture}>
        <LayoutPicture basis={basis} isMap={shape === 'map'} />
      </View>
      <View style={[styles.layoutName, isCurrent && styles.currentLayoutName]}>
        {isReversible && (
          <Icon
            name={isReversedStrip(sort) ? 'arrow-left' : 'arrow-right'}
            size={14}
            color={color}
          />
        )}
        <AppText variant="badge" color={color} numberOfLines={1}>
          {t(`browser:sort.shapes.${shape}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The strip and the map of each basis, side by side. */
export function LayoutChoices({ sort, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.layoutGroups}>
      {['color', 'similarity'].map((basis) => (
        <View key={basis} style={styles.layoutGroup}>
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {t(`browser:sort.keys.${basis}`)}
          </AppText>
          <View style={styles.layoutChoices}>
            {['strip', 'map'].map((shape) => (
              <LayoutChoice
                key={shape}
                basis={basis}
                shape={shape}
                sort={sort}
                onChoose={onChoose}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
