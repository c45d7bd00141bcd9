export * from './colors';
export * from './layout';
export * from './themeContext';
export * from './typography';
