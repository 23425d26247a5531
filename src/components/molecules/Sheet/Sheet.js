import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '@/components/atoms';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { useToastDismissal } from '@/components/hooks/useToastClearance';
import { SPACING } from '@/theme';
import { useStyles } from './styles';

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
 * fills the screen and scrolls itself, through BottomSheetFlatList. With `peekHeightShare` it opens to
 * that share of the screen, pulls up further, and leaves the screen behind it usable.
 */
export function Sheet({
  title,
  titleVariant = 'heading',
  isFullHeight = false,
  peekHeightShare,
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const snapPoints = useMemo(() => {
    if (isFullHeight) {
      return ['100%'];
    }
    return peekHeightShare && [height * peekHeightShare];
  }, [isFullHeight, peekHeightShare, height]);
  // A sheet with peekHeightShare belongs to its screen, so it handles Back only while that screen
  // is focused.
  useBackHandler(onDismiss, !peekHeightShare);
  useToastDismissal();

  // bottom-sheet 5.2.14 ignores a move to position 0 when a rotation or the keyboard shortens its
  // container, which leaves the content off screen. So a sheet stays one point below the top.
  // The height below topInset is measured: computed, it would change one layout before the library's
  // own container does, and the sheet would move above the top.
  const topInset = insets.top + SPACING.xl;
  const [availableHeight, setAvailableHeight] = useState(height - topInset);
  const maxSheetHeight = availableHeight - 1;

  const insetStyle = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!peekHeightShare}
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
    <View style={styles.container}>
      <View
        style={[styles.container, { top: topInset }]}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      />
      <BottomSheet
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        snapPoints={snapPoints}
        topInset={topInset}
        maxDynamicContentSize={maxSheetHeight}
        backdropComponent={peekHeightShare ? undefined : Backdrop}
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
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}
