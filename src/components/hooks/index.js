export { useBackHandler } from './useBackHandler';
export { useOverlays } from './useOverlays';
export { useProgressDialog } from './useProgressDialog';
export { useToast } from './useToast';
