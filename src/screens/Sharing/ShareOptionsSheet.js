import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, SegmentedControl, Toggle } from '@/components/atoms';
import { ListRow, Notice, Section, Sheet, ThumbnailRow } from '@/components/molecules';
import { estimateSharedBytes, REDUCED_SIZE } from '@/services/sharing/sizes';
import { useIsShortWindow } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { styles } from './styles';

function formatLocationCount(t, { files, presentCount, possibleCount }) {
  const status = possibleCount > 0 ? 'possible' : 'present';
  return files.length === 1
    ? t(`sharing:single.${status}`)
    : t(`sharing:several.${status}`, { count: presentCount + possibleCount });
}

/** Closes with `{ removesLocation, maxSize }`. `inspection` is the result of inspectFiles. */
export function ShareOptionsSheet({ inspection, onClose }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const [removesLocation, setRemovesLocation] = useState(true);
  const [maxSize, setMaxSize] = useState(null);
  const { files } = inspection;
  const videoCount = files.filter(({ mediaType }) => mediaType === 'video').length;
  const sizeOptions = [
    { value: null, title: t('sharing:original') },
    {
      value: REDUCED_SIZE,
      title: t('sharing:reduced', { size: REDUCED_SIZE }),
      label: t('sharing:reducedLabel', { size: REDUCED_SIZE }),
    },
  ];
  const notes = [
    t('sharing:estimate', { size: formatBytes(estimateSharedBytes(files, maxSize)) }),
    maxSize !== null && videoCount > 0 && t('sharing:videosKeepSize'),
  ];

  return (
    <Sheet title={t('sharing:title', { count: files.length })} onDismiss={onClose}>
      <View style={styles.content}>
        {!isShortWindow && <ThumbnailRow rowIds={files.map(({ rowId }) => rowId)} />}
        <ListRow
          role="switch"
          aria-checked={removesLocation}
          icon={removesLocation ? 'map-marker-off-outline' : 'map-marker-outline'}
          title={t('sharing:removeLocation')}
          subtitle={formatLocationCount(t, inspection)}
          trailing={<Toggle isOn={removesLocation} />}
          onPress={() => setRemovesLocation(!removesLocation)}
        />
        {removesLocation ? (
          <AppText variant="caption" color="secondaryText">
            {t('sharing:textsStay')}
          </AppText>
        ) : (
          <Notice title={t('sharing:kept')} hasOutline={false} />
        )}
        {videoCount < files.length && (
          <Section title={t('sharing:size')}>
            <SegmentedControl
              label={t('sharing:size')}
              options={sizeOptions}
              value={maxSize}
              onChange={setMaxSize}
            />
          </Section>
        )}
        <AppText variant="caption" color="secondaryText">
          {notes.filter(Boolean).join(' ')}
        </AppText>
        <Button
          variant="primary"
          icon="share-variant"
          title={t('sharing:share')}
          onPress={() => onClose({ removesLocation, maxSize })}
        />
      </View>
    </Sheet>
  );
}
