import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

/** The corner of a wall: three cornerstones, laid long and short by turns. As assets/mark.svg. */
export function QuoinMark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill={palette.accent}>
      <Path d="M47 30 12 16v18l35 14zM47 51l-20-8v18l20 8zM47 72 12 58v18l35 14z" />
      <Path d="m49 30 20-8v18l-20 8zM49 51l35-14v18L49 69zM49 72l20-8v18l-20 8z" opacity={0.62} />
      <Path d="M48 28.2 13.7 14.5 32.4 7l34.3 13.7z" opacity={0.34} />
    </Svg>
  );
}
