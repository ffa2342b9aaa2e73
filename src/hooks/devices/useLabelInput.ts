import { useRef, useState } from 'react';
import { hasWifiPayload } from '@/utils/devices/parseLabel';

/** A keyboard-wedge scanner types faster than this, so a longer pause ends its payload. */
const KEYSTROKE_TIMEOUT_MS = 1_000;

export interface LabelInput {
  text: string;
  /** True from a Wi-Fi payload until the next accepted text. */
  wasWifiDropped: boolean;
  changeText(text: string): void;
  /** Call it on Enter. Returns the text, which a render may not have received yet. */
  submitText(): string;
}

/** Holds an input's text, and drops a Wi-Fi payload whole although it arrives one keystroke at a time. */
export function useLabelInput(): LabelInput {
  const [state, setState] = useState({ text: '', wasWifiDropped: false });
  const latestText = useRef('');
  const dropDeadline = useRef(0);

  return {
    ...state,
    changeText(text) {
      const isDropped = hasWifiPayload(text) || Date.now() < dropDeadline.current;
      if (isDropped) dropDeadline.current = Date.now() + KEYSTROKE_TIMEOUT_MS;
      latestText.current = isDropped ? '' : text;
      setState({ text: latestText.current, wasWifiDropped: isDropped });
    },
    submitText() {
      dropDeadline.current = 0;
      return latestText.current;
    },
  };
}
