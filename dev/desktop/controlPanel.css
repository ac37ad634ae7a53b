.control-panel {
  display: flex;
  flex: 0 1 560px;
  flex-direction: column;
  gap: 12px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
  color: var(--navy);
  font-size: 13px;
}

.control-panel :is(h1, h2, p, dl, dd) {
  margin: 0;
}

.control-panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.control-panel h1 {
  font-size: 22px;
}

.control-panel h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.control-panel section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 18px;
  background: white;
}

.control-panel :is(button, input, select) {
  box-sizing: border-box;
  height: 34px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: white;
  color: var(--navy);
  font: inherit;
}

.control-panel input {
  flex: 1;
}

.control-panel button {
  background: #f5f7fb;
  cursor: pointer;
}

.control-panel button:hover {
  border-color: var(--accent);
}

.control-panel button:is(:active, [aria-pressed='true']) {
  border-color: var(--navy);
  background: var(--navy);
  color: white;
}

.control-panel :is(.destructive, [role='alert']) {
  color: var(--error);
}

.control-panel label {
  display: grid;
  gap: 4px;
}

.control-panel :is(label, dt) {
  color: var(--muted);
}

.control-panel select {
  width: 100%;
  padding: 0 4px;
}

.control-panel dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 5px 16px;
}

.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.select-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 6px;
}

.forecast-source {
  padding: 6px 12px;
  border-radius: 16px;
  background: white;
  font-weight: 600;
}

.forecast-source[data-live='false'] {
  background: #f2b134;
}
