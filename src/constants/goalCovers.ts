// Covers are pictures, so they keep their colors in both themes.
import type { CoverColorName, SceneName } from '@/lib/goals/goal';

type Gradient = readonly [string, string, ...string[]];

interface Scene {
  label: string;
  /** From top to bottom. */
  background: Gradient;
  /** Filled SVG paths in `SCENE_SIZE` coordinates, from back to front. */
  layers: [color: string, path: string][];
}

export const SCENE_SIZE = { width: 360, height: 200 };
export const COVER_ICON_COLOR = '#FFFFFF';

export const COVER_COLORS: Record<CoverColorName, { label: string; background: Gradient }> = {
  violet: { label: 'Violet', background: ['#8B6CE8', '#4C349E'] },
  blue: { label: 'Blue', background: ['#3F8EF0', '#1B3F9A'] },
  teal: { label: 'Teal', background: ['#19A794', '#0B5560'] },
  orange: { label: 'Orange', background: ['#E8862B', '#B23F1B'] },
  rose: { label: 'Rose', background: ['#E8639A', '#94245A'] },
  slate: { label: 'Slate', background: ['#6F7A94', '#2B3145'] },
};

function buildCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function buildRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Three overlapping triangles with their tip at `x`, `top`. */
function buildPine(x: number, top: number, height: number): string {
  return [0, 1, 2]
    .map((tier) => {
      const halfWidth = height * (0.16 + 0.06 * tier);
      return `M${x} ${top + 0.24 * height * tier}l${halfWidth} ${height * (0.4 + 0.06 * tier)}h${-2 * halfWidth}Z`;
    })
    .join('');
}

function buildCloud(x: number, y: number): string {
  return `M${x} ${y}a8 8 0 0 1 2-16a13 13 0 0 1 24-4a10 10 0 0 1 15 6a7 7 0 0 1 1 14Z`;
}

/** A grid of 3 columns in which some windows are dark. */
function buildWindows(x: number, y: number, rowCount: number): string {
  return Array.from({ length: 3 * rowCount }, (_, index) => index)
    .filter((index) => (index * index + x) % 5 !== 1)
    .map((index) => buildRectangle(x + 9 * (index % 3), y + 12 * Math.floor(index / 3), 4, 6))
    .join('');
}

export const SCENES: Record<SceneName, Scene> = {
  lake: {
    label: 'Lake cabin',
    background: ['#2D3A7C', '#B96C90', '#F7B087', '#B8688A', '#2E3872'],
    layers: [
      ['#FFE8C2', buildCircle(84, 100, 25)],
      ['#6C5594', 'M0 108 38 81 92 124 146 71 186 105 250 43 312 100 360 79V143H0Z'],
      ['#8068A8', 'M250 43 270 62 258 59 250 68 241 59 230 62Z'],
      ['#43396F', 'M0 129 50 115 112 133 180 117 250 131 360 108V143H0Z'],
      ['#FFE8C2B0', 'M56 150h56v2.5H56ZM66 160h36v2.5H66ZM74 170h21v2.5H74Z'],
      ['#171A38', 'M156 200C190 170 250 162 360 156V200ZM265 107 299 168H231Z'],
      ['#171A38', buildPine(212, 134, 44) + buildPine(319, 102, 62) + buildPine(350, 82, 82)],
      ['#FFC873', 'M265 131 281 161H249Z'],
      ['#171A38', 'M264 128h2.4v36H264ZM250 147h30v2.2H250Z'],
    ],
  },
  sailboat: {
    label: 'Sailboat',
    background: ['#7FD0DE', '#BDE9E4', '#E6F5E2'],
    layers: [
      ['#FFF5D2', buildCircle(284, 54, 24)],
      ['#3F9F96', 'M0 112C40 80 84 84 136 130H0Z'],
      ['#1C86A6', buildRectangle(0, 126, 360, 74)],
      ['#FFFFFF', 'M202 50V134H160ZM208 66 246 134H208Z'],
      ['#12304F', 'M158 140H250L235 158H173ZM204 46h2v95h-2Z'],
      ['#13688C', 'M0 170Q45 156 90 170T180 170T270 170T360 170V200H0Z'],
      ['#FFFFFF70', 'M62 144h40v2H62ZM272 138h30v2h-30ZM110 184h44v2h-44Z'],
    ],
  },
  house: {
    label: 'House',
    background: ['#79B8EE', '#CFE7F5', '#FDF0D2'],
    layers: [
      ['#FFFFFFD0', buildCloud(272, 44)],
      ['#8CC58A', 'M0 140Q80 100 190 136T360 122V200H0Z'],
      ['#56A56B', 'M0 168Q180 140 360 166V200H0Z'],
      ['#8E3B34', buildRectangle(204, 60, 13, 32)],
      ['#FFF7E8', 'M130 102 180 62 230 102V162H130Z'],
      ['#C4523F', 'M180 52 243 102 236 110 180 66 124 110 117 102Z'],
      ['#28507A', buildRectangle(170, 124, 20, 38)],
      ['#FFCE6B', 'M141 120h18v20h-18ZM201 120h18v20h-18Z' + buildCircle(180, 96, 8)],
      ['#EBD9B0', 'M170 162H190L210 200H150Z'],
      ['#6B4A35', 'M278 128h7v36h-7ZM78 138h5v26h-5Z'],
      ['#2F7D55', buildCircle(281, 110, 28) + buildCircle(80, 126, 19)],
      ['#3E9160', buildCircle(128, 155, 11) + buildCircle(233, 155, 10)],
    ],
  },
  road: {
    label: 'Road trip',
    background: ['#E2596B', '#FBA768', '#FFE1A0', '#FFE1A0'],
    layers: [
      ['#FFF4CF', buildCircle(180, 108, 38)],
      [
        '#C9604D',
        'M0 128V104H22L32 74H78L86 104 116 128ZM232 128 256 106 262 62H276L280 92H292L298 78H336L346 108 360 112V128Z',
      ],
      ['#DE8A52', buildRectangle(0, 127, 360, 73)],
      ['#C46E44', 'M0 168Q90 146 180 170T360 160V200H0Z'],
      ['#43304A', 'M176 127H184L252 200H108Z'],
      ['#FFE1A0', 'M179.5 132h1l.4 9h-1.8ZM179 149h2l.6 14h-3.2ZM178 173h4l1 22h-6Z'],
      [
        '#3E4A3C',
        'M62 186V166Q48 166 48 154V142a3.5 3.5 0 0 1 7 0v11q0 6 7 6V126a5 5 0 0 1 10 0v24q7 0 7-6v-8a3.5 3.5 0 0 1 7 0v9q0 12-14 12v29Z',
      ],
    ],
  },
  mountains: {
    label: 'Mountains',
    background: ['#3C78C4', '#A9D3F0', '#E8F3FA'],
    layers: [
      ['#FFFFFFB0', buildCloud(262, 52)],
      ['#7FA3CF', 'M0 130 62 70 130 132 286 82 360 136V200H0Z'],
      ['#4A6AA0', 'M30 180 172 34 322 180Z'],
      ['#38537F', 'M172 34 322 180H204L180 110Z'],
      [
        '#FFFFFF',
        'M172 34 215 76 194 71 182 88 167 70 150 82 146 68 131 76ZM62 70 82 88 68 86 60 94 55 85 44 88Z',
      ],
      ['#2C7268', 'M0 158Q90 138 190 168T360 150V200H0Z'],
      ['#16463F', 'M0 182Q180 196 360 178V200H0Z'],
      [
        '#16463F',
        buildPine(44, 118, 72) +
          buildPine(80, 142, 50) +
          buildPine(284, 138, 52) +
          buildPine(320, 112, 76),
      ],
    ],
  },
  city: {
    label: 'City at night',
    background: ['#10173F', '#3B3585', '#C0649A'],
    layers: [
      ['#FFF3D1', buildCircle(286, 48, 16)],
      [
        '#FFFFFFC0',
        [44, 88, 126, 218, 246, 326].map((x) => buildCircle(x, 18 + (x % 37), 1.2)).join(''),
      ],
      [
        '#3A3478',
        'M0 200V128H30V104H62V132H108V84H140V120H208V96H244V126H300V108H334V136H360V200Z',
      ],
      [
        '#161838',
        'M0 200V158H44V118H84V150H100V126H140V164H158V70H168V56H177V30H179V56H188V70H198V146H220V112H260V156H280V132H320V162H360V200Z',
      ],
      [
        '#FFCF7A',
        buildWindows(53, 128, 5) +
          buildWindows(109, 136, 4) +
          buildWindows(167, 80, 9) +
          buildWindows(229, 122, 5) +
          buildWindows(289, 142, 4),
      ],
    ],
  },
};
