import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { panCamera, zoomCamera } from './camera';
import { useStyles } from './styles';

const ZOOM_FACTORS = { increment: 2, decrement: 0.5 };
/** The distance that each action moves the map, in viewport sizes. */
const PAN_STEPS = { left: [0.75, 0], right: [-0.75, 0], up: [0, 0.75], down: [0, -0.75] };

/** Gives a screen reader, which takes over pinch and drag, actions that zoom and pan. */
export function MapAccessibilityControl({ geometry, controls, fileCount, span }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = geometry;

  function handleAction({ nativeEvent: { actionName } }) {
    const camera = controls.getCamera();
    if (actionName in ZOOM_FACTORS) {
      const center = { x: width / 2, y: height / 2 };
      controls.setCamera(zoomCamera(camera, ZOOM_FACTORS[actionName], center, geometry));
    } else {
      const [stepX, stepY] = PAN_STEPS[actionName];
      controls.setCamera(panCamera(camera, stepX * width, stepY * height, geometry));
    }
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('map:label', { count: fileCount })}
      aria-valuetext={span > 1 ? t('map:showsSample', { count: span ** 2 }) : t('map:showsAll')}
      accessibilityActions={[...Object.keys(ZOOM_FACTORS), ...Object.keys(PAN_STEPS)].map(
        (name) => ({ name, label: t(`map:actions.${name}`) }),
      )}
      onAccessibilityAction={handleAction}
      style={styles.accessibilityControl}
    />
  );
}
