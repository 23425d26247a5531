import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '@/components/atoms';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { SPACING } from '@/theme';
import { useStyles } from './styles';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    />
  );
}

/**
 * An outlined sheet that is as high as its content and scrolls it. With `isFullHeight` the content
 * fills the screen and scrolls itself, through BottomSheetFlatList.
 */
export function Sheet({
  title,
  titleVariant = 'heading',
  isFullHeight = false,
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackHandler(onDismiss);

  const insetStyle = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    paddingBottom: insets.bottom + (isFullHeight ? SPACING.sm : SPACING.lg),
  };
  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={() => onDismiss()}
      style={[styles.content, isFullHeight && styles.fullHeight, insetStyle]}
    >
      <View style={styles.titleRow}>
        <AppText role="heading" variant={titleVariant} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:close')}
          onPress={() => onDismiss()}
          style={styles.close}
        />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheet
      enablePanDownToClose
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.xl}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={() => onDismiss()}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}
