import { useClockValue } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface ClockTextProps extends Omit<TextProps, 'children'> {
  formatText: (nowMs: number) => string;
}

/** Text that depends on the time. A tick re-renders this component alone, and only on a change. */
export function ClockText({ formatText, ...textProps }: ClockTextProps): ReactNode {
  const text = useClockValue(formatText);
  return <Text {...textProps}>{text}</Text>;
}
