/* react-native-web draws a Modal at z-index 9999. */
.idle-screen,
.lock-cover {
  position: fixed;
  inset: 0;
  z-index: 10000;
}

.lock-cover {
  background: #2b0f35;
}

.idle-screen {
  display: flex;
  flex-direction: column;
  gap: 28px;
  padding: 11vh 16px 40px;
  overflow-y: auto;
  color: #ffffff;
  background:
    radial-gradient(circle at 85% 105%, #2f7f86, transparent 55%),
    linear-gradient(165deg, #141b33, #273a63);
}

.idle-screen header {
  font-size: 16px;
  text-align: center;
}

.idle-time {
  font-size: 56px;
  font-weight: 300;
  line-height: 1.15;
}

.idle-screen footer {
  margin: auto auto 0;
}

.launcher,
.unlock {
  display: flex;
  align-items: center;
  gap: 8px;
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.launcher {
  flex-direction: column;
  background: none;
}

.unlock {
  height: 48px;
  padding: 0 24px;
  border-radius: 24px;
  background: #ffffff29;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  aspect-ratio: 1;
  border-radius: 30%;
  color: #ffffff;
  background: var(--brand-gradient);
}

.system-dialog {
  width: min(320px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
}

.system-dialog::backdrop {
  background: #00000080;
}

.system-dialog form {
  display: grid;
  gap: 16px;
}

.system-dialog h2 {
  font-size: 22px;
  font-weight: 500;
}

.system-dialog label {
  display: grid;
  gap: 4px;
}

.system-dialog footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

.system-dialog .input,
.system-dialog .button {
  min-width: 72px;
  height: 44px;
}

.system-dialog .time-input {
  height: 72px;
  font-size: 32px;
}

.system-notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  pointer-events: none;
}
