import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export function AvoidingView(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
