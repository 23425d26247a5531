export { useBackHandler } from './useBackHandler';
export { useHaptics } from './useHaptics';
export { useOverlays } from './useOverlays';
export { useProgressDialog } from './useProgressDialog';
export { useToast } from './useToast';
