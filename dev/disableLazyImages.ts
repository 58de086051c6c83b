/**
 * A phone requests every mounted image. A browser defers one that is far from the viewport, which
 * would occupy a slot of the image queue until its timeout.
 */
export function disableLazyImages(): void {
  const observer = new MutationObserver(() => {
    for (const image of document.querySelectorAll('img[loading="lazy"]')) {
      image.removeAttribute('loading');
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
