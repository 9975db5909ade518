import { Platform } from 'react-native';
import { AndroidPickerDialog } from './android-picker-dialog';
import { IosPickerSheet } from './ios-picker-sheet';

export const SystemPicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
