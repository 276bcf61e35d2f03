import type { TextPainter } from '../pdf/TextPainter';

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What a box draws on: the current page. Lengths are in points, and y points down. */
export interface Canvas {
  document: PDFKit.PDFDocument;
  textPainter: TextPainter;
  /** Null if the image could not be loaded. `imageKey` must be in the block's `imageKeys`. */
  getImage(imageKey: string): PDFKit.Mixins.OpenedImage | null;
  /** The number, from 1, of the page that holds `anchor`. */
  findPageNumber(anchor: string): number | undefined;
}

/** Measured content that is drawn later, once its position is known. */
export interface Box {
  width: number;
  height: number;
  draw(canvas: Canvas, x: number, y: number): void;
}

/** A full-width strip of the report that no page break divides. */
export interface Block {
  height: number;
  /** `height` is less than the block's own only if the block has a `minHeight`. */
  draw(canvas: Canvas, x: number, y: number, height: number): void;
  /** Set if the block can shrink so that more fits on its page. */
  minHeight?: number;
  /** Dropped at the top of a page. */
  marginTop?: number;
  isKeptWithNext?: boolean;
  /** Drawn above the block if a page break falls before it. */
  continuationHeader?: Block;
  /** Names by which other pages refer to this block's page. */
  anchors?: string[];
  bookmark?: string;
  /** The images to load before the block is drawn. */
  imageKeys?: string[];
}

export interface PlacedBlock {
  block: Block;
  /** From the top of the page's content area. */
  y: number;
  height: number;
}

export type Page = PlacedBlock[];
