export * from './OverlayHost/OverlayHost';
export * from './ScreenLayout/ScreenLayout';
export * from './ScrollBody/ScrollBody';
export * from './TabScreenLayout/TabScreenLayout';
export * from './ToastHost/ToastHost';
