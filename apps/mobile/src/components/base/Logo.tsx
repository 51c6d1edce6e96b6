import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '@/theme';

/** A dip in a wave, with a bolt above it. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={brandColors.emerald} />
      <Path
        d="M10 30c11 0 9 21 22 21s11-21 22-21"
        fill="none"
        stroke={brandColors.white}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M35 11 24 28h7l-2 13 11-18h-7z"
        fill={brandColors.white}
        stroke={brandColors.white}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
