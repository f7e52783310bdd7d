import { BRAND_MARK } from '../../../src/theme/brand';

export function BrandMark({ size }) {
  const { viewBoxSize, cornerRadius, strokeWidth, path } = BRAND_MARK;

  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      style={{ flexShrink: 0 }}
    >
      <rect
        width={viewBoxSize}
        height={viewBoxSize}
        rx={cornerRadius}
        fill="var(--color-primary)"
      />
      <path
        d={path}
        fill="none"
        stroke="var(--color-on-primary)"
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
