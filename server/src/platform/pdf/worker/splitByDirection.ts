import createBidi from 'bidi-js';

const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const bidi = createBidi();

export interface Segment {
  /** In reading order. */
  text: string;
  isRightToLeft: boolean;
}

/** Applies the Unicode bidirectional algorithm, and returns the segments from left to right. */
export function splitByDirection(line: string): Segment[] {
  if (!RIGHT_TO_LEFT_SCRIPT.test(line)) {
    return [{text: line, isRightToLeft: false}];
  }
  const embedding = bidi.getEmbeddingLevels(line);
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  const segments: (Segment & {position: number})[] = [];
  embedding.levels.forEach((level, index) => {
    if (level !== embedding.levels[index - 1]) {
      const position = visualOrder.indexOf(index);
      segments.push({text: '', isRightToLeft: level % 2 === 1, position});
    }
    segments.at(-1)!.text += line[index];
  });
  return segments.sort((a, b) => a.position - b.position);
}

/** The characters of `segment` from left to right, with brackets mirrored. */
export const getVisualText = ({text, isRightToLeft}: Segment) =>
  isRightToLeft
    ? [...text]
        .reverse()
        .map(character => bidi.getMirroredCharacter(character) ?? character)
        .join('')
    : text;
