/* The web stack hides a covered screen with `display: none`. Its lists then measure a height of 0,
   lose their scroll offset and mount further cells. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A gesture detector sets `touch-action: none`, which blocks scrolling from the button inside it. */
[style*='touch-action: none']:has(> button:only-child) {
  touch-action: pan-y !important;
}

/* Draws the browser's focus ring around the whole search field instead of its inner input. */
input[role='searchbox'] {
  outline: none;
}

:has(> input[role='searchbox']:focus-visible) {
  outline: auto;
  outline-offset: -1px;
}
