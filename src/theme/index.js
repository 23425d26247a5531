export * from './ThemeProvider';
export * from './tokens';
export * from './useIsShortWindow';
