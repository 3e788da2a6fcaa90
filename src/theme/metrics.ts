export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { field: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, chip: 36, rowIcon: 42, key: 50 };

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  // The outline separates a bar from the cards under it in the dark theme, where a shadow is invisible.
  bar: '0 -4px 16px rgba(17, 24, 39, 0.08), 0 0 0 1px rgba(255, 255, 255, 0.1)',
  floating: '0 6px 18px rgba(17, 24, 39, 0.24)',
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const ANIMATION_DURATION_MS = 200;
