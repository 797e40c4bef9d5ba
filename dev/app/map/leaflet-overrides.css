.leaflet-container.leaflet-container .leaflet-control-attribution {
  background: #14100d;
  color: #b0a396;
  font-size: 9px;
}

.leaflet-interactive:focus:not(:focus-visible) {
  outline: none;
}

/* A sheet focuses its title for screen readers only. */
[role='dialog'] [role='heading']:focus {
  outline: none;
}
