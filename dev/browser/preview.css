/* A phone detaches inactive tabs; the browser only moves them behind the active one. */
div[style*='z-index: -1'] {
  visibility: hidden;
}
