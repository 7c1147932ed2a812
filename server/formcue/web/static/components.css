.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.hero {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 16px;
  text-align: center;
  text-wrap: balance;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: 700;
}

.avatar.large {
  font-size: 2.25rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-elevated);
  color: var(--text-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover { filter: brightness(1.1); }
.button:active { transform: scale(0.97); }
.button.primary { border-color: transparent; background: var(--accent); color: var(--text-on-accent); }
.button.danger { border-color: transparent; background: var(--tint); color: var(--error); }
.button.plain { padding: 0 8px; border: 0; background: none; color: var(--accent); font-size: 0.875rem; }

.tag {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--tint);
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.tag.success { color: var(--success); }
.tag.warning { color: var(--warning); }
.tag.error { color: var(--error); }
.tag.pro { color: var(--pro); font-size: 0.875rem; }

.rows,
.benefits {
  padding-block: 0;
  color: var(--text-secondary);
  list-style: none;
}

:is(.rows, .benefits) li { padding-block: 16px; }
:is(.rows, .benefits) li + li { border-top: 1px solid var(--border); }
:is(.rows, .benefits) li:has(strong) { font-size: 0.875rem; }
:is(.rows, .benefits) strong { display: block; font-size: 1rem; }

.benefits li {
  position: relative;
  padding-inline-start: 36px;
}

/* A check mark. */
.benefits li::before {
  content: "";
  position: absolute;
  inset: 18px auto auto 7px;
  width: 7px;
  height: 13px;
  border: solid var(--accent);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.field {
  display: grid;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

.field input,
.copyable,
blockquote {
  min-width: 0;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-elevated);
  color: var(--text-primary);
  font: inherit;
  font-size: 1rem;
}

.field input { border-color: var(--field-border); background: var(--background); }
.field input[aria-invalid] { border-color: var(--error); }
.field-error { margin-top: -8px; color: var(--error); font-size: 0.875rem; }
.copyable { font-size: 0.875rem; -webkit-user-select: all; user-select: all; }
.checkbox { display: flex; gap: 12px; font-size: 0.875rem; }
.checkbox input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
