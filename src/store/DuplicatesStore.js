export class DuplicatesStore {}
