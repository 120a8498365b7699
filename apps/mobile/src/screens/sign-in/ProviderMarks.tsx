import { formatProviderMarkSvg } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

export function GoogleMark({ size }: { size: number }): ReactNode {
  return <SvgXml xml={formatProviderMarkSvg('google')} width={size} height={size} />;
}

export function AppleMark({ size }: { size: number }): ReactNode {
  return <SvgXml xml={formatProviderMarkSvg('apple')} width={size} height={size} />;
}
