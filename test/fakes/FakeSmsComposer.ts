/** Records what the composer was opened with, and answers with `result`. */
export class FakeSmsComposer {
  result = 'sent';
  readonly openedTexts = [];

  async composeText(phone, body) {
    this.openedTexts.push({ phone, body });
    return this.result;
  }
}
