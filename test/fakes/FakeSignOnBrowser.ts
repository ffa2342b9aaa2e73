export class FakeSignOnBrowser {}
