export class ViewerStore {}
