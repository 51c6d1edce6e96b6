import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '@/theme';

/** A dip in a wave, with a bolt above it. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={brandColors.emerald} />
      <Path
        d="M0 33c16 0 16 19 32 19s16-19 32-19v14a17 17 0 0 1-17 17H17A17 17 0 0 1 0 47z"
        fill={brandColors.water}
      />
      <Path
        d="M35.5 11 22 30h8.5l-2 14L42 24h-8.5z"
        fill={brandColors.white}
        stroke={brandColors.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
