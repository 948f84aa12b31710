/*
 * React Navigation takes a covered screen out of the layout. Its lists would then measure every row as 0 high, draw them
 * all, load page after page, and lose their place. So the screen keeps its layout, unseen, as it does on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* It only slides an inactive tab under the active one, where the keyboard would still reach its buttons. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
