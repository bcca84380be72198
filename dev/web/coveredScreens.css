/*
 * A phone keeps the layout of a screen under another. In a browser the router takes it away, and a
 * list whose rows then have no height would mount every one of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a tablet what is covered is only made clear, which in a browser still takes the Tab key. */
#root [data-testid='coverable'][aria-hidden='true'] {
  visibility: hidden;
}
