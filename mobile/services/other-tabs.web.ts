import { endSession, useSession, type Session } from '@/stores/session';

const tokenIn = (stored: string | null) => (stored ? (JSON.parse(stored) as { state: Session }).state.token : null);

function endWithOtherTab({ key, oldValue, newValue }: StorageEvent): void {
  const { token } = useSession.getState();
  const isMine = key === useSession.persist.getOptions().name && token !== null && tokenIn(oldValue) === token;
  if (isMine && tokenIn(newValue) === null) endSession();
}

/** A sign-out made offline never reaches the server, so a second tab would stay signed in and store the token again. */
export function followOtherTabs(): void {
  window.addEventListener('storage', endWithOtherTab);
}
