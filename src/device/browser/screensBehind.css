/* A screen behind another keeps its layout for Back, and costs nothing meanwhile. */
[aria-hidden='true'] main {
  content-visibility: hidden;
}

[aria-hidden='true'] nav {
  visibility: hidden;
}

@supports not (content-visibility: hidden) {
  [aria-hidden='true'] main {
    visibility: hidden;
  }
}
