import type { ReactNode, Ref } from 'react';

import type { SlotKey } from '../domain/slots';
import type { CalendarDate, StageKind } from '../domain/types';
import type { ZoneKey } from '../domain/zones';

export interface CameraHandle {
  /** Resolves to the path of a temporary JPEG without GPS data, which the caller owns. */
  takePhoto(): Promise<string>;
  /** `point` is in the camera view's coordinates, in dp. */
  focus(point: { x: number; y: number }): Promise<void>;
}

export type CameraState =
  | { status: 'starting' }
  | { status: 'ready'; hasTorch: boolean; minZoom: number; maxZoom: number }
  | { status: 'absent' }
  | { status: 'failed'; message: string };

/** The view fills its parent with the sensor's whole frame, so the parent must be 4:3 or 3:4. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** 1 is the main lens without zoom. */
  zoom: number;
  /** What the renter is asked to photograph. A real camera ignores it. */
  subject: { slotKey: SlotKey; stageKind: StageKind; zone: ZoneKey | null };
  onStateChange(state: CameraState): void;
}

/** An inline picker for use inside the app's own sheet. */
export interface DatePickerViewProps {
  value: CalendarDate;
  colorScheme: 'light' | 'dark';
  onChange(value: CalendarDate): void;
}

/** A hinge or crease that divides the window. `start` and `size` are in dp; `size` can be 0. */
export interface Fold {
  /** `book` divides left from right; `tabletop` divides top from bottom. */
  posture: 'book' | 'tabletop';
  start: number;
  size: number;
}

export interface DisplayGeometry {
  insets: { top: number; right: number; bottom: number; left: number };
  fold: Fold | null;
  /** The system text size: 1 is the default and 2 is 200%. */
  fontScale: number;
}

/** The view fills the window and renders its children with the current geometry. */
export interface GeometryViewProps {
  children(geometry: DisplayGeometry): ReactNode;
}
