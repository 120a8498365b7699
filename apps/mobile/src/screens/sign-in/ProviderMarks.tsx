import { PROVIDER_MARKS, type MarkPath } from '@ebbkey/client';
import Svg, { Path } from 'react-native-svg';
import type { IconComponent } from '../../components/Icon';

export const GoogleMark = createMark(PROVIDER_MARKS.google);
export const AppleMark = createMark(PROVIDER_MARKS.apple);

function createMark(markPaths: MarkPath[]): IconComponent {
  return function ProviderMark({ size, color: currentColor }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" color={currentColor}>
        {markPaths.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    );
  };
}
