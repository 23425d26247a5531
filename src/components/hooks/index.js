export { useBackHandler } from './useBackHandler';
export { useDebouncedValue } from './useDebouncedValue';
export { useHaptics } from './useHaptics';
export { useOpenViewer } from './useOpenViewer';
export { useOverlays } from './useOverlays';
export { useProgressDialog } from './useProgressDialog';
export { useToast } from './useToast';
export { useToastClearance } from './useToastClearance';
