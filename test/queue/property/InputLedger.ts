/** Lists the inputs in `value`. A base value is what the user saw, and not an input. */
export function listInputs(value: unknown): string[] {
  const json = JSON.stringify(value, (key, item) => (key === 'baseFields' ? undefined : item));
  return json.match(/<input \d+>/g) ?? [];
}

/** What the user has typed and not overwritten. Every input is a unique string. */
export class InputLedger {
  /** Keyed by record and field for a field, which holds one input, and by the input itself for a note. */
  private readonly inputsBySlot = new Map<string, string>();
  private inputCount = 0;

  createInput() {
    return `<input ${++this.inputCount}>`;
  }

  addInput(input: string, slot = input) {
    this.inputsBySlot.set(slot, input);
  }

  replaceInput(oldInput: string, newInput: string) {
    for (const [slot, input] of this.inputsBySlot)
      if (input === oldInput) this.inputsBySlot.set(slot, newInput);
  }

  listExpectedInputs() {
    return [...this.inputsBySlot.values()];
  }
}
