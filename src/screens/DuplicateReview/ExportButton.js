import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/atoms';

const MIN_WIDTH_FOR_TITLE = 370;

/** Becomes an icon where its title would crowd out the header's. */
export function ExportButton({ onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const title = t('duplicates:review.export');

  return width / fontScale >= MIN_WIDTH_FOR_TITLE ? (
    <Button size="small" title={title} onPress={onPress} />
  ) : (
    <IconButton icon="export-variant" label={title} onPress={onPress} />
  );
}
