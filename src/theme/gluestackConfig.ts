import { AnimationResolver } from '@gluestack-style/animation-resolver';
import { MotionAnimationDriver } from '@gluestack-style/legend-motion-animation-driver';
import { createComponents, createConfig, createStyle } from '@gluestack-style/react';
import { lightColors } from './colors';
import { opacities, radii, spacing } from './metrics';

const tokenConfig = createConfig({
  aliases: {},
  tokens: {
    colors: { backdrop: lightColors.backdrop, switchThumb: lightColors.surface },
    space: spacing,
    radii,
    // gluestack's prop types collapse to `any` without these two scales.
    breakpoints: { base: 0 },
    mediaQueries: { base: '@media screen and (min-width: 0)' },
  },
  plugins: [new AnimationResolver(MotionAnimationDriver)],
} as const);

const pressableStyle = createStyle({
  alignItems: 'center',
  justifyContent: 'center',
  ':active': { opacity: opacities.pressed },
  ':disabled': { opacity: opacities.disabled },
});

const backdropStyle = createStyle({
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  backgroundColor: '$backdrop',
  ':initial': { opacity: 0 },
  ':animate': { opacity: 0.55 },
  ':exit': { opacity: 0 },
});

// Structure, states and motion only. Colours that follow the theme come from each wrapper's style sheet.
const components = createComponents({
  Button: pressableStyle,
  Fab: pressableStyle,
  Switch: createStyle({ props: { thumbColor: '$switchThumb', activeThumbColor: '$switchThumb' } }),
  ActionsheetBackdrop: backdropStyle,
  ActionsheetContent: createStyle({
    borderTopLeftRadius: '$sheet',
    borderTopRightRadius: '$sheet',
  }),
  AlertDialog: createStyle({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: '$xxl',
  }),
  AlertDialogBackdrop: backdropStyle,
  AlertDialogContent: createStyle({
    borderRadius: '$sheet',
    ':initial': { opacity: 0, scale: 0.96 },
    ':animate': { opacity: 1, scale: 1 },
    ':exit': { opacity: 0, scale: 0.96 },
  }),
});

export const gluestackConfig = { ...tokenConfig, components };

type TokenConfig = typeof tokenConfig;
type ComponentConfig = typeof components;

declare module '@gluestack-style/react' {
  interface ICustomConfig extends TokenConfig {}
  interface ICustomComponents extends ComponentConfig {}
}
