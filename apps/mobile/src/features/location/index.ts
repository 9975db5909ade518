export { LocationPicker } from './location-picker';
export { LocationScreen } from './location-screen';
export { MovePrompt } from './move-prompt';
export { useLocationTracking } from './use-location-tracking';
export { WithLocation } from './with-location';
