import { range, sum } from 'd3-array';
import { area } from 'd3-shape';

/** A filled path with a vertical gradient through `colors`, from `top` to `bottom`. */
type PictureLayer = { path: string; colors: string[]; top: number; bottom: number };

export const SAMPLE_PICTURE_SIZE = { width: 360, height: 480 };

const { width, height } = SAMPLE_PICTURE_SIZE;
const OCTAVE_COUNT = 6;

/** Sums folded sine waves of rising frequency, which gives sharp peaks and round valleys. */
function getRidgeOffset(x: number, phase: number): number {
  return sum(range(OCTAVE_COUNT), (octave) => {
    const wave = Math.sin((x / 95) * 2.13 ** octave + phase * (octave + 1));
    return (Math.abs(wave) - 0.6) / 2.1 ** octave;
  });
}

function createRidge(y: number, amplitude: number, phase: number, colors: string[]): PictureLayer {
  const createPath = area<number>(
    (x) => x,
    height,
    (x) => y + amplitude * getRidgeOffset(x, phase),
  ).digits(1);
  return {
    path: createPath(range(width + 1)) ?? '',
    colors,
    top: y - amplitude / 2,
    bottom: y + 70,
  };
}

function createSun(x: number, y: number, radius: number): PictureLayer {
  const halfCircle = (direction: number) =>
    `a${radius},${radius} 0 0 1 ${2 * direction * radius},0`;
  return {
    path: `M${x - radius},${y}${halfCircle(1)}${halfCircle(-1)}z`,
    colors: ['#FFF8E0', '#FFE3A1'],
    top: y - radius,
    bottom: y + radius,
  };
}

/** Mountains at sunrise, from back to front. */
export function createSamplePicture(): PictureLayer[] {
  return [
    {
      path: `M0,0H${width}V${height}H0z`,
      colors: ['#1D2B64', '#4A4590', '#A35B9B', '#F0808A', '#FFB07C', '#FFD99A'],
      top: 0,
      bottom: 250,
    },
    createSun(112, 208, 34),
    createRidge(228, 44, 1.05, ['#D9788C', '#F9B596']),
    createRidge(262, 48, 2.6, ['#9A5488', '#DB8A92']),
    createRidge(304, 46, 0.35, ['#5C3A78', '#9C6189']),
    createRidge(352, 42, 3.9, ['#33275C', '#56407A']),
    createRidge(412, 38, 2.05, ['#17163A', '#211C48']),
  ];
}
