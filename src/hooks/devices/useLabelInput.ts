import { useRef, useState } from 'react';
import { hasWifiPayload } from '@/utils/devices/parseLabel';

interface LabelInput {
  text: string;
  /** True from a Wi-Fi payload until the next accepted text. */
  wasWifiDropped: boolean;
  changeText(text: string): void;
  /** Call it on Enter and on a tap on the input. Returns the text, which a render may not have received yet. */
  endPayload(): string;
}

/**
 * Holds an input's text. A keyboard-wedge scanner types a Wi-Fi payload one keystroke at a time, so every
 * keystroke is dropped until `endPayload`. A timeout would leak the rest of the password after a stall.
 */
export function useLabelInput(): LabelInput {
  const [state, setState] = useState({ text: '', wasWifiDropped: false });
  const latestText = useRef('');
  const isDropping = useRef(false);

  return {
    ...state,
    changeText(text) {
      if (hasWifiPayload(text)) isDropping.current = true;
      latestText.current = isDropping.current ? '' : text;
      setState({ text: latestText.current, wasWifiDropped: isDropping.current });
    },
    endPayload() {
      isDropping.current = false;
      return latestText.current;
    },
  };
}
