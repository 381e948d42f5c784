html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  /* Dragging a sheet down must not reload the page. */
  overscroll-behavior: none;
}

#root {
  display: flex;
}
