export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const CARD_PADDING = 14;
export const BUTTON_HEIGHT = 52;
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SCREEN_MARGIN;
export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZE = 20;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 250;
