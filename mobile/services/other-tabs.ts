/** An installed app has no other tabs: the work is in the web twin. */
export function followOtherTabs(): void {}
