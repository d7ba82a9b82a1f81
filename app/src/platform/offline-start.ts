/** An installed app already starts with no network. */
export function prepareOfflineStart(): void {}
