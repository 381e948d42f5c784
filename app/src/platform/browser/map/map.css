.map {
  position: absolute;
  inset: 0;
  /* Keeps the markers' stacking order from reaching over sheets and cards. */
  isolation: isolate;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.map-surface {
  height: 100%;
}

.map .maplibregl-marker {
  pointer-events: none;
}

.map button {
  all: unset;
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: 50%;
}

.map button:enabled {
  pointer-events: auto;
  cursor: pointer;
}

.map :is(button, canvas):focus-visible {
  outline: 3px solid;
  outline-offset: -3px;
}

.map-pin {
  z-index: 1;
}

.map-pin:has([aria-current='true']),
.map-pin:focus-within {
  z-index: 2;
}

.map-flag {
  z-index: 3;
}
