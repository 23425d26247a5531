import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, IconButton, SegmentedControl } from '@/components/atoms';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { DragHandle } from './DragHandle';
import { MAX_OVERLAY_FONT_SCALE, MIN_REGULAR_WIDTH, useStyles } from './styles';
import { useIsPlayable } from './useIsPlayable';

const MIN_WIDE_WIDTH = 520;

const DYNAMIC_RANGES = [
  { value: false, title: 'SDR' },
  { value: true, title: 'HDR' },
];

function TopBarView({ session, file, hdr, actions, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { viewer } = useAppStores();
  const { width } = useWindowDimensions();
  const isPlayable = useIsPlayable(file);
  const isSlideshow = session.slideshowState !== 'stopped';
  const position = t('viewer:position', {
    position: session.index + 1,
    total: session.rowIds.length,
  });
  const isNarrow = width < MIN_REGULAR_WIDTH;
  // The HDR toggle takes the room of the date and of the shortcuts.
  const isCrowded = hdr.isOffered && width < MIN_WIDE_WIDTH;
  // The frames of a shoot differ by their time.
  const dateStyle = session.isRating && file.displayDate.includes('T') ? 'exactTime' : 'day';
  const date =
    file.displayDate && !isCrowded && !isNarrow && formatDate(file.displayDate, dateStyle);
  const subtitle = [file.isRaw && 'RAW', date, position].filter(Boolean).join(' · ');

  const isDisabled = session.rowIds.length < 2;
  const shortcuts = [
    {
      icon: 'play-box-outline',
      title: t('viewer:slideshow.title'),
      isDisabled,
      value: () => session.setSlideshowState('playing'),
    },
    file.mediaType === 'image' && {
      icon: 'compare',
      title: t('ratings:compare.action'),
      isDisabled,
      value: actions.compareWithNeighbor,
    },
  ].filter(Boolean);
  const menuItems = [
    ...(isCrowded ? shortcuts : []),
    ...(isNarrow ? [{ icon: 'tag-outline', title: t('viewer:tag'), value: actions.tagFile }] : []),
  ];
  const renderShortcut = ({ icon, title, value }) => (
    <IconButton key={icon} icon={icon} label={title} isDisabled={isDisabled} onPress={value} />
  );

  return (
    <>
      <View style={styles.topBar}>
        <IconButton icon="arrow-left" label={t('common:back')} onPress={onBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {file.name}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        </View>
        {hdr.isOffered && (
          <SegmentedControl
            label={t('viewer:dynamicRange')}
            options={DYNAMIC_RANGES}
            value={hdr.isEnabled}
            isDisabled={!hdr.isSupported}
            onChange={(isHdrPreferred) => viewer.setHdrPreferred(isHdrPreferred)}
          />
        )}
        {isPlayable && !isSlideshow && <DragHandle file={file} />}
        {!isSlideshow && !isCrowded && shortcuts.map(renderShortcut)}
        {!isSlideshow && (
          <IconButton
            icon="dots-vertical"
            label={t('viewer:more')}
            onPress={() => actions.showMenu(menuItems)}
          />
        )}
      </View>
      {hdr.isOffered && hdr.isSupported === false && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          style={styles.hdrNote}
        >
          {t('viewer:hdrUnsupported')}
        </AppText>
      )}
    </>
  );
}

export const TopBar = observer(TopBarView);
