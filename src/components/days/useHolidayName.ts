import { useState } from 'react';

export type HolidayName = {
  text: string;
  setText: (text: string) => void;
  /** Whether the form is asking to save the name or discard it. */
  isAsking: boolean;
  /** Returns whether the sheet may close. With a name typed it may not, and the form asks. */
  requestClose: () => boolean;
};

/** The name in a HolidayForm. The sheet holds it, so that closing can't drop it unasked. */
export function useHolidayName(): HolidayName {
  const [text, setText] = useState('');
  const [isAsking, setAsking] = useState(false);

  return {
    text,
    setText(next) {
      setText(next);
      setAsking(false);
    },
    isAsking,
    requestClose() {
      const isEmpty = text.trim() === '';
      setAsking(!isEmpty);
      return isEmpty;
    },
  };
}
