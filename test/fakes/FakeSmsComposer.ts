export class FakeSmsComposer {}
