export class FileOperationsStore {}
