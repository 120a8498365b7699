import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../services';

export function DatePicker({ isOpen, colorScheme, ...props }: DatePickerProps): ReactElement {
  return <NativeDatePicker modal mode="datetime" open={isOpen} theme={colorScheme} {...props} />;
}
