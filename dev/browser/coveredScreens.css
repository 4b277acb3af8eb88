/* As on a phone, a covered or preloaded screen keeps its layout. The navigators would take it away. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
  clip-path: inset(50%);
}
