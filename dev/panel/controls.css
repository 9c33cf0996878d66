.sim :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.icon {
  display: inline-flex;
  flex: none;
}

.hint {
  color: var(--secondary);
  font-size: 13px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.inline {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.inline > .input {
  flex: 1 1 auto;
}

.inline.equal > * {
  flex: 1;
  padding: 0 6px;
}

.lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  line-height: 1.3;
  white-space: normal;
  overflow-wrap: anywhere;
}

.lines strong {
  font-weight: 500;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

.button,
.input {
  height: 36px;
  border: 1px solid var(--outline);
  color: var(--text);
  background: var(--surface);
  font: inherit;
}

.input {
  min-width: 0;
  padding: 0 10px;
  border-radius: 10px;
}

select.input {
  padding-right: 28px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='10' height='6'%3E%3Cpath d='m1 1 4 4 4-4' fill='none' stroke='%238f8a97' stroke-width='1.6'/%3E%3C/svg%3E");
  background-position: right 10px center;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.input::placeholder {
  color: var(--secondary);
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 5px;
  padding: 0 14px;
  border-radius: 999px;
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}

.button.primary {
  border-color: transparent;
  color: var(--on-primary);
  background: var(--primary);
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.tile {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 7px 12px 7px 8px;
  border: 1px solid transparent;
  border-radius: 14px;
  color: var(--text);
  background: var(--inset);
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.tile:hover,
.button:enabled:hover {
  border-color: var(--primary);
}

.tile:active,
.button:enabled:active {
  opacity: 0.7;
}

.tile-action {
  display: flex;
  color: var(--success);
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 11px;
  color: var(--primary);
  background: var(--primary-container);
}

.tile .disc {
  color: var(--secondary);
  background: var(--surface);
}

.badge {
  padding: 3px 9px;
  border-radius: 999px;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 500;
  white-space: nowrap;
}

.outcome {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 13px;
  border: 1px dashed transparent;
  border-radius: 14px;
}

.outcome.pending {
  border-color: var(--outline);
  color: var(--secondary);
}

.sim .success {
  color: var(--success);
  background: var(--success-container);
}

.sim .warning {
  color: var(--warning);
  background: var(--warning-container);
}

.sim .danger {
  color: var(--primary);
  background: var(--primary-container);
}

.sim .slate {
  color: var(--slate);
  background: var(--slate-container);
}

.switch {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #ffffff 8px, transparent 8.5px) left /
    22px no-repeat light-dark(#948f9c, #5d5866);
  appearance: none;
  cursor: pointer;
  transition: background-position 120ms;
}

.switch:checked {
  background-color: #d12c4b;
  background-position: right;
}
