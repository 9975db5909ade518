import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function AppIcon({ uri }: { uri: string }): ReactNode {
  return <Image aria-hidden source={{ uri }} style={{ width: 36, height: 36 }} />;
}
