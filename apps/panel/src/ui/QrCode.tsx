import { create } from 'qrcode';
import { type ReactElement, useMemo } from 'react';

/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

function draw(value: string): { side: number; path: string } {
  const { size, data } = create(value).modules;
  const squares = [...data].map((isDark, index) =>
    isDark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '',
  );
  return { side: size + 2 * QUIET_ZONE, path: squares.join('') };
}

/** Black on white in dark mode too, since not every camera reads an inverted code. */
export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number | string;
}): ReactElement {
  const { side, path } = useMemo(() => draw(value), [value]);
  return (
    <svg role="img" aria-label={label} viewBox={`0 0 ${side} ${side}`} width={size} shapeRendering="crispEdges">
      <rect width={side} height={side} fill="#fff" />
      <path d={path} fill="#000" />
    </svg>
  );
}
