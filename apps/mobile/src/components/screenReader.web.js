export function moveReaderTo(element) {
  // A field that took focus by itself keeps it.
  if (!element || document.activeElement?.matches('input, textarea')) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus();
}

/** Browsers announce the toast's own live region, so there is nothing more to say. */
export function speak() {}
