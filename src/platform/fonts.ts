export type FontName =
  'sans' | 'sansBold' | 'arabic' | 'hebrew' | 'thai' | 'chinese' | 'korean' | 'emoji';

export interface FontLoader {
  /** The bytes of a TrueType font that ships with the app. */
  loadFont(name: FontName): Promise<Uint8Array>;
}
