html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  touch-action: none;
  user-select: none;
}
