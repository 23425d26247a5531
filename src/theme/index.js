export * from './ThemeProvider';
export * from './tokens';
