/** Lets the app start without a network. An installed app always can: the work is in the web twin. */
export function useOfflineStart(_firstScreenIsShown: boolean): void {}
