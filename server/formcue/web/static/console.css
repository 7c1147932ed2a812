.chips,
.actions,
.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.actions { justify-content: end; }
.summary { gap: 12px 16px; }
.summary-text { flex: 1 1 180px; }
h2.summary-text { flex-basis: auto; }
.summary-text a { color: var(--text-primary); text-decoration-color: var(--text-secondary); }
.summary-text h3 a:not(:hover) { text-decoration: none; }
.caption { color: var(--text-secondary); font-size: 0.875rem; }
.caption :is(a, span, time) { display: inline-block; }
.caption .tag { margin-inline-end: 4px; }
blockquote { white-space: pre-line; }

.chip {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.chip,
.tile {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  overflow-wrap: normal;
  text-decoration: none;
}

.tile strong {
  display: block;
  font-size: 2rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.3;
}

:is(.chip, .tile)[aria-current] {
  border-color: var(--accent);
  background: var(--tint);
  color: var(--accent);
}

@media (width < 600px) {
  main > .chips {
    flex-wrap: nowrap;
    margin: -4px -16px;
    padding: 4px 16px;
    overflow-x: auto;
    white-space: nowrap;
  }

  .summary > .chips { width: 100%; }
  main form { flex: auto; }
  main form .button { width: 100%; }
  .summary > form { flex-basis: 100%; }
  .tile { padding: 12px; }
}
