/** The Stillnote mark: a wave settling into two lines of text, stroked on a rounded square. */
export const BRAND_MARK = {
  viewBoxSize: 64,
  cornerRadius: 18,
  strokeWidth: 4,
  path: 'M17 22q2.5-5 5 0t5 0t5 0t5 0t5 0t5 0M17 33h30M17 43h19',
};
