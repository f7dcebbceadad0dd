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

.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  gap: 48px;
  min-width: 0;
  padding: 0 24px;
  background: #e9eaee;
  color: #1a1a1a;
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.stage {
  display: flex;
  align-items: center;
  padding: 16px 0;
  overflow-x: auto;
}

.phone {
  flex: none;
  max-height: calc(100% - 20px);
  border: 10px solid #000;
  border-radius: 36px;
  background: #f8f8fa;
}

.switches {
  flex: 0 0 330px;
  align-content: safe center;
  padding: 16px 0;
  overflow-y: auto;

  h1 {
    margin: 0;
    font-size: 30px;
    font-weight: 800;
    line-height: 36px;
    letter-spacing: -0.8px;
  }

  p {
    margin: 4px 0 0;
    color: #555;
  }

  section {
    margin-top: 8px;
    padding: 10px 16px;
    border-radius: 16px;
    background: #fff;
  }

  h2 {
    margin: 0;
    color: #666;
    font-size: 13px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  input {
    width: 18px;
    height: 18px;
    accent-color: #274dd3;
  }

  select,
  button {
    padding: 3px 12px;
    border: 1px solid #d2d3d8;
    border-radius: 999px;
    background: #fff;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:active {
    background: #ededf0;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 4px 0;
  }
}
