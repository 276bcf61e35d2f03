/** A flag, or one character with the marks, modifiers and joined emoji that follow it. */
const CLUSTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200C|\u200D\p{Extended_Pictographic}?)*/gsu;

/** Latin, Greek, Cyrillic, punctuation, currency and CJK: one glyph a character, left to right. */
const SIMPLE_TEXT_PATTERN =
  /^[ -~\u00A0-\u00AC\u00AE-\u02FF\u0370-\u0482\u048A-\u052F\u1E00-\u1FFF\u2010-\u2027\u202F-\u205E\u20A0-\u20BF\u3000-\u3029\u3041-\u3096\u30A0-\u9FFF\uAC00-\uD7A3\uFF01-\uFFEE\uFFFD]*$/;

const INVISIBLE_PATTERN = /^\p{Cf}+$/u;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
/** No script stacks more than four marks on a letter, and a taller stack would cover other lines. */
const EXCESS_MARKS_PATTERN = /(\p{M}{4})\p{M}+/gu;
const CONTROL_PATTERN = /\p{Cc}/gu;

export const REPLACEMENT_CHARACTER = '\uFFFD';

/** The units that a line break or a change of font never divides. Hermes has no Intl.Segmenter. */
export function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** Whether `text` prints correctly without OpenType shaping or bidirectional reordering. */
export function isSimpleText(text: string): boolean {
  return SIMPLE_TEXT_PATTERN.test(text);
}

/** Whether `cluster` holds only format characters, such as a direction mark. */
export function isInvisible(cluster: string): boolean {
  return INVISIBLE_PATTERN.test(cluster);
}

/** Composes accents, turns control characters into spaces and keeps one of each run of blank lines. */
export function splitParagraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .trim()
    .split(LINE_BREAK_PATTERN)
    .map((paragraph) => paragraph.replace(CONTROL_PATTERN, ' ').trim())
    .filter((paragraph, index, paragraphs) => paragraph !== '' || paragraphs[index - 1] !== '');
}
