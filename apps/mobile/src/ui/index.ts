export { Badge } from './components/badge';
export { Banner } from './components/banner';
export { Button } from './components/button';
export { Card } from './components/card';
export { ChipGroup } from './components/chip-group';
export { Countdown } from './components/countdown';
export { DirectionView } from './components/direction-view';
export { Divider } from './components/divider';
export { FeatureCard } from './components/feature-card';
export { IconButton } from './components/icon-button';
export { IconTile } from './components/icon-tile';
export { Icon, type IconProps, type IconSource } from './components/icon';
export { InputBox } from './components/input-box';
export { ListCard } from './components/list-card';
export { ListRow, type ListRowProps } from './components/list-row';
export { type Option, OptionList } from './components/option-list';
export { PeriodHeader } from './components/period-header';
export { ProgressBar } from './components/progress-bar';
export { Row } from './components/row';
export { ScriptureText } from './components/scripture-text';
export { SearchField } from './components/search-field';
export { SectionTitle } from './components/section-title';
export { SelectRow } from './components/select-row';
export { ShortcutTile } from './components/shortcut-tile';
export { StepperRow } from './components/stepper-row';
export { Stepper } from './components/stepper';
export { SwitchIndicator } from './components/switch-indicator';
export { SwitchRow } from './components/switch-row';
export { TextField, type TextFieldProps } from './components/text-field';
export { Text, type TextProps } from './components/text';
export { Touchable } from './components/touchable';
export { useDiscardGuard } from './hooks/use-discard-guard';
export { useRunAction } from './hooks/use-run-action';
export { useTextActions } from './hooks/use-text-actions';
export { Gradient } from './illustrations/gradient';
export { NumberStar } from './illustrations/number-star';
export { createStarPath } from './illustrations/shapes';
export { Sky } from './illustrations/sky';
export { Skyline } from './illustrations/skyline';
export { StarPattern } from './illustrations/star-pattern';
export { Star } from './illustrations/star';
export { CardSlice } from './layout/card-slice';
export { Deferred } from './layout/deferred';
export { ItemList } from './layout/item-list';
export { LightStatusBar } from './layout/light-status-bar';
export { navigateBack, ScreenHeader } from './layout/screen-header';
export { Screen } from './layout/screen';
export { Sheet } from './layout/sheet';
export { useBottomInset } from './layout/use-bottom-inset';
export { ErrorState } from './states/error-state';
export { ListSkeleton } from './states/list-skeleton';
export { Skeleton } from './states/skeleton';
export { StateView } from './states/state-view';
export { ThemeContext, useTheme } from './theme/theme-context';
export {
  type ColorName,
  type Colors,
  DARK_THEME,
  FEATURE_GRADIENT,
  LIGHT_THEME,
  LIST_DRAW_DISTANCE,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SKY_GRADIENTS,
  SPACING,
  type Theme,
  type Tone,
} from './theme/tokens';
export { getFontStyle } from './theme/typography';
