export class FakeFileStorage {}
