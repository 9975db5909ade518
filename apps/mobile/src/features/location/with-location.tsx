import type { ReactNode } from 'react';
import type { LocationSetting } from '../../domain/location';
import { locationValue, useValue } from '../../store';
import { Screen } from '../../ui';
import { LocationNeeded } from './location-needed';

interface WithLocationProps {
  /** The title of the "location needed" screen. */
  title: string;
  isTabRoot?: boolean;
  children(location: LocationSetting): ReactNode;
}

/** Renders a screen that needs a location, or else asks for one. */
export function WithLocation({ children, ...screenProps }: WithLocationProps): ReactNode {
  const location = useValue(locationValue);
  if (location) return children(location);
  return (
    <Screen {...screenProps}>
      <LocationNeeded />
    </Screen>
  );
}
