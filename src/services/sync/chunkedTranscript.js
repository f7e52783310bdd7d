import { getTranscriptLength } from '../../utils/transcript';

// An append copies and re-encrypts only the last chunk, so these limits bound its cost.
const MAX_CHUNK_LINE_COUNT = 20;
const MAX_CHUNK_LENGTH = 4000;

export const EMPTY_TRANSCRIPT = { chunks: [], lineCount: 0, length: 0 };

function isChunkFull(chunk) {
  return chunk.length >= MAX_CHUNK_LINE_COUNT || getTranscriptLength(chunk) >= MAX_CHUNK_LENGTH;
}

/** Returns a new transcript that shares every chunk but the last with `transcript`. */
export function addLine({ chunks, lineCount, length }, line) {
  const lastChunk = chunks[chunks.length - 1];
  return {
    chunks:
      lastChunk && !isChunkFull(lastChunk)
        ? [...chunks.slice(0, -1), [...lastChunk, line]]
        : [...chunks, [line]],
    lineCount: lineCount + 1,
    length: length + line.text.length,
  };
}

export function addLines(transcript, lines) {
  return lines.reduce(addLine, transcript);
}

export function getLines({ chunks }) {
  return [].concat(...chunks);
}

export function createTranscriptFromChunks(chunks) {
  const lines = getLines({ chunks });
  return {
    chunks,
    lineCount: lines.length,
    length: getTranscriptLength(lines),
  };
}
