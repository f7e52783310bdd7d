import { formatCount } from '../../utils/plural';

/** '214 lines · 49 min', without the duration for typed notes. */
export function describeTranscript(lines) {
  const lineCount = formatCount(lines.length, 'line');
  const durationMs = lines.at(-1)?.offsetMs ?? 0;
  return durationMs > 0 ? `${lineCount} · ${Math.ceil(durationMs / 60000)} min` : lineCount;
}
