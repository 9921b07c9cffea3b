import { useState } from 'react';

/**
 * Whether the list is scrolled, and the way back to its top, which a change of view also takes.
 * Going back remounts the list: asked to scroll as its rows change, it would hold its place instead.
 */
export function useScrollPlace(viewKey) {
  const [scrolled, setScrolled] = useState(false);
  const [listKey, setListKey] = useState(0);
  const [lastViewKey, setLastViewKey] = useState(viewKey);

  function backToTop() {
    if (!scrolled) return;
    setScrolled(false);
    setListKey(listKey + 1);
  }

  if (viewKey !== lastViewKey) {
    setLastViewKey(viewKey);
    backToTop();
  }

  return { scrolled, setScrolled, listKey, backToTop };
}
