.map.leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
  text-size-adjust: 100%;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
}

.map-credit {
  position: absolute;
  left: 0;
  padding: 3px 8px;
  font-size: 9px;
  pointer-events: none;
}

/* Without a network, the real map has no tiles. */
body:has([name='Network']:not(:checked)) .leaflet-tile-pane {
  display: none;
}
