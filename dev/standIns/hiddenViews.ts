/** On a phone, a view that is hidden from screen readers takes no focus. A browser needs `inert`. */
export function excludeHiddenViewsFromFocus(root: HTMLElement): void {
  new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        target.inert = target.getAttribute('aria-hidden') === 'true';
      }
    }
  }).observe(root, { subtree: true, attributeFilter: ['aria-hidden'] });
}
