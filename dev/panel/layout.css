.desktop {
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  gap: clamp(12px, 3vw, 48px);
  padding-left: clamp(12px, 2vw, 32px);
  background: var(--backdrop);
}

.phone-column {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  padding: 20px 0 12px;
}

#phone-frame {
  box-sizing: content-box;
  min-height: 0;
  border: solid #0c0b0d;
  border-width: 18px 9px;
  border-radius: 38px;
  background: #0c0b0d;
  box-shadow:
    0 0 0 2px light-dark(#8f8a97, #46424c),
    0 18px 40px -12px #2b0f3566;
}

.phone-column .input {
  height: 28px;
  border-color: transparent;
  color: var(--secondary);
  background-color: var(--backdrop);
  font-size: 13px;
}

.panel-column {
  flex: 0 1 820px;
  min-width: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 14px;
  padding: 20px 16px;
}

.panel-header {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}

.panel-header .app-icon {
  width: 46px;
}

.panel-header .lines {
  flex-basis: 220px;
}

.panel-header h1 {
  font-size: 20px;
  line-height: 1.25;
}

.panel-cards {
  display: flex;
  flex: 1 1 330px;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 1px 3px #2b0f3514;
}

.card > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.card h2 {
  font-size: 16px;
}

.card.collapsible-list {
  gap: 0;
  padding: 4px 16px;
}

.collapsible + .collapsible {
  border-top: 1px solid var(--inset);
}

.collapsible > summary {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
  list-style: none;
  cursor: pointer;
}

.collapsible[open] > summary > .icon {
  rotate: 180deg;
}

.collapsible-content {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 2px 0 16px;
}

.collapsible h3 {
  margin-top: 6px;
  color: var(--secondary);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.options > summary {
  color: var(--secondary);
  font-size: 13px;
  cursor: pointer;
}

.options .row {
  margin-top: 8px;
}

.records {
  display: grid;
  gap: 8px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

/* Thin, so that it stays above the controls of the app's headers. */
.drawer-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 40px);
  z-index: 10001;
  width: 80px;
  height: 8px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #8f8a97;
  cursor: pointer;
}

.drawer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--backdrop);
}

.drawer-footer {
  position: sticky;
  bottom: 0;
  display: grid;
  padding: 10px 16px;
  border-top: 1px solid var(--outline);
  background: var(--surface);
}

.drawer-footer .button {
  height: 44px;
}

@media (max-width: 360px) {
  .panel {
    padding-inline: 8px;
  }

  .tile:has(.badge) > .disc {
    display: none;
  }
}
