[aria-label='Controls'],
.haptics {
  h1 {
    margin: 0 0 4px;
    font: 30px Comfortaa-Bold;
  }

  h2 {
    flex: 1;
    margin: 0;
    font: 16px Comfortaa-Bold;
  }

  p,
  time {
    margin: 0;
    color: var(--muted-text);
  }
}

.card {
  display: grid;
  grid-template-columns: 134px 1fr;
  gap: 10px 8px;
  padding: 14px;
  border-radius: 16px;
  background: var(--surface);

  > :not(.switch),
  > :last-child {
    grid-column: 1 / -1;
  }

  button,
  [type='number'] {
    padding: 7px 12px;
    border: 0;
    border-radius: 999px;
    background: var(--input);
    font: 13px Inter-SemiBold;
  }

  button {
    color: var(--accent);
    cursor: pointer;
  }

  button:active {
    opacity: 0.65;
  }

  [type='number'] {
    width: 56px;
  }
}

.row,
.switch {
  display: flex;
  gap: 8px;
  align-items: center;
}

/* The background image is the thumb. */
.switch input {
  flex: none;
  width: 30px;
  height: 18px;
  margin: 2px 0;
  border-radius: 999px;
  background: radial-gradient(circle, #ffffff 6.5px, transparent 7px) left /
    18px no-repeat #8b959c;
  appearance: none;
  cursor: pointer;
  transition: background 150ms;

  &:checked {
    background-color: #008b8b;
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: var(--input);

  label {
    position: relative;
    flex: 1;
    padding: 6px 0;
    border-radius: inherit;
    color: var(--muted-text);
    font-family: Inter-SemiBold;
    text-align: center;
  }

  label:has(:checked) {
    background: #40e0d0;
    color: #04302d;
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}

.haptics {
  height: 250px;

  ol {
    max-height: 190px;
    margin: 0;
    padding: 0;
    overflow: auto;
  }

  li {
    display: flex;
    justify-content: space-between;
    padding: 4px 0;
  }

  li:first-child {
    color: var(--accent);
    font-family: Inter-SemiBold;
  }
}
