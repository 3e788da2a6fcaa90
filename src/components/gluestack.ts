// The package's barrel adds 620 kB to the bundle and breaks Metro, so each component is imported by path.
export {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicatorWrapper,
} from '@gluestack-ui/themed/build/components/Actionsheet';
export {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogContent,
} from '@gluestack-ui/themed/build/components/AlertDialog';
export { Button as BaseButton } from '@gluestack-ui/themed/build/components/Button';
export { Fab } from '@gluestack-ui/themed/build/components/Fab';
export { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
export { Progress } from '@gluestack-ui/themed/build/components/Progress';
export { OverlayProvider } from '@gluestack-ui/overlay';
export { GluestackUIStyledProvider } from '@gluestack-ui/themed/build/components/Provider';
export { Switch as BaseSwitch } from '@gluestack-ui/themed/build/components/Switch';
