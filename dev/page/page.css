@import './controls.css';

@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e6ecec, #1f2529);
  --surface: light-dark(#ffffff, #14181b);
  --input: light-dark(#edf1f2, #252c31);
  --text: light-dark(#111827, #f9fafb);
  --muted-text: light-dark(#525c66, #a5afb7);
  --accent: light-dark(#007373, #40e0d0);
  --bezel: light-dark(#23282d, #3a4249);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px 40px;
  align-content: center;
  align-items: start;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 28px;
}

.startup {
  margin-top: 45vh;
  font:
    17px Comfortaa-Bold,
    sans-serif;
  text-align: center;
}

.hint {
  margin: 0;
  color: var(--muted-text);
  text-align: center;
}

.column {
  display: grid;
  gap: 12px;
  width: 328px;
}

.phone,
.watch section {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
  box-shadow:
    0 0 0 10px var(--bezel),
    0 24px 48px #00000040;

  /* A device has no permanent scroll bars, and no focus ring around a text field. */
  * {
    scrollbar-width: none;
  }

  input {
    outline: none;
  }
}

/* In a laptop's window the phone is shorter, so that all of it stays in view. */
.phone {
  max-height: max(640px, 100dvh - 56px);
}

.phone-camera {
  position: absolute;
  left: 50%;
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: #000000;
  translate: -50% -50%;
}

/* The background is the strap. */
.watch {
  display: grid;
  place-items: center;
  height: 391px;
  background: linear-gradient(transparent, #008b8b 18% 82%, transparent)
    center / 124px 100% no-repeat;

  section {
    border-radius: 50%;
    background: #000000;
    user-select: none;
  }

  /* Leaves a horizontal swipe to the page's script. */
  * {
    touch-action: pan-y;
  }
}

@media (width <= 600px) {
  main {
    padding: 0 0 28px;
  }

  .phone {
    width: 100%;
    height: 100dvh;
    max-height: none;
    box-shadow: none;
  }
}
