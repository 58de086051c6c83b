/** A phone cancels the request of an unmounted image. A browser does so only when `src` is removed. */
export function cancelUnmountedImages(): void {
  const observer = new MutationObserver((records) => {
    for (const node of records.flatMap(({ removedNodes }) => [...removedNodes])) {
      if (node.isConnected || !(node instanceof Element)) continue;
      for (const image of node.querySelectorAll('img')) image.removeAttribute('src');
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
