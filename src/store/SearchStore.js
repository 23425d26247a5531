export class SearchStore {}
