export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;

export const RADIUS = {row: 14, card: 20, sheet: 28, pill: 999} as const;

export const SIZE = {touchTarget: 44, button: 52, maxContentWidth: 560} as const;

export const CARD_SHADOW = '0 2px 10px rgba(20, 35, 30, 0.05)';

export const DURATION_MS = {short: 150, medium: 240} as const;
