/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #f3ebe1 !important;
}

/* Sizes text as React Native does. `:where` has no specificity, so a component's own style wins. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
  flex-shrink: 0;
}
