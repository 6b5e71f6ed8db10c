import type { ComponentType, ReactElement, Ref } from 'react';

import type { Point } from '../../core/auto/coordinates';
import type { Locale } from '../../core/time/locale';

/** A centre, and how many degrees of latitude to show. */
export type MapFocus = Point & { span: number };

export type OfficeMapProps = {
  pin: Point | null;
  radiusM: number;
  /** The map moves whenever this changes. */
  focus: MapFocus | null;
  color: string;
  onLongPress: (point: Point) => void;
};

export type PickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  locale: Locale;
  onChange: (value: string) => void;
  /** For a platform whose picker is a dialog, and so needs something to open it. */
  renderButton: (open: () => void) => ReactElement;
};

export type Format =
  'bold' | 'italic' | 'underline' | 'strikeThrough' | 'unorderedList' | 'orderedList';
export type EditorHandle = { toggle: (format: Format) => void };
export type EditorLook = {
  backgroundColor: string;
  color: string;
  caretColor: string;
  placeholderColor: string;
  fontSize: number;
};

export type EditorProps = {
  ref: Ref<EditorHandle>;
  /** Read once, and put into the page as it is: sanitise it first. */
  initialHtml: string;
  look: EditorLook;
  /** Comes 50 ms after the last keystroke. */
  onChange: (html: string) => void;
  onFormatsChange: (formats: string[]) => void;
};

/** The views that only a phone can draw. They are handed in beside the services. */
export type NativeViews = {
  /** Null in a build that can't show a map. */
  OfficeMap: ComponentType<OfficeMapProps> | null;
  Picker: ComponentType<PickerProps>;
  Editor: ComponentType<EditorProps>;
};
