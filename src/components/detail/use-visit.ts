import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { openLink } from './open-link';

type Visit = { open: (url: string) => void; hasReturned: boolean; forget: () => void };

/** Opens a page, and notices once that the user has come back from it. */
export function useVisit(): Visit {
  const isAway = useRef(false);
  const [hasReturned, setHasReturned] = useState(false);

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !isAway.current) return;
      isAway.current = false;
      setHasReturned(true);
    });
    return () => appState.remove();
  }, []);

  return {
    open(url) {
      isAway.current = true;
      void openLink(url).then((isOpened) => (isAway.current &&= isOpened));
    },
    hasReturned,
    forget: () => setHasReturned(false),
  };
}
