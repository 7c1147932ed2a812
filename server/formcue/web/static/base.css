/* The colours are the app's Midnight and Daylight themes. */
:root {
  color-scheme: dark;
  --background: #0a0e13;
  --surface: #12171f;
  --surface-elevated: #1a2029;
  --border: rgb(255 255 255 / 8%);
  --text-primary: #f1f5f9;
  --text-secondary: #94a3b8;
  --field-border: #64748b;
  --accent: #06b6d4;
  --text-on-accent: #0b0f14;
  --success: #22c55e;
  --warning: #f59e0b;
  --error: #f87171;
  --pro: #d4af37;
  --tint: color-mix(in srgb, currentColor 12%, transparent);
}

@media (prefers-color-scheme: light) {
  :root {
    color-scheme: light;
    --background: #ffffff;
    --surface: #f8fafc;
    --surface-elevated: #f1f5f9;
    --border: #e2e8f0;
    --text-primary: #0f172a;
    --text-secondary: #475569;
    --accent: #0369a1;
    --text-on-accent: #ffffff;
    --success: #166534;
    --warning: #92400e;
    --error: #b91c1c;
    --pro: #7a6308;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: 0 16px;
  background: var(--background);
  color: var(--text-primary);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 2rem;
  line-height: 1.3;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: 1.125rem;
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

strong {
  color: var(--text-primary);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  flex: 1;
  width: 100%;
  padding: 16px 0 40px;
}

main,
.site-header {
  max-width: var(--content-width, 420px);
}

body:has(.prose) {
  --content-width: 680px;
}

body:has(.wide) {
  --content-width: 880px;
}

.prose h2 {
  margin-block: 16px -8px;
}

.prose p,
.secondary {
  color: var(--text-secondary);
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  padding: 16px 0;
}

.site-header {
  justify-content: space-between;
  width: 100%;
}

.site-footer {
  justify-content: center;
}

.site-footer a {
  padding: 12px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.logo {
  width: 1.5em;
  color: var(--text-primary);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo-arc {
  stroke: var(--accent);
}

.logo circle {
  fill: var(--accent);
}
