:root {
  --background: #14100d;
  --bar: #1a1410;
  --card: #211a15;
  --raised: #2e251e;
  --text: #f3ebe1;
  --muted: #b0a396;
  --accent: #6cc3e0;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}

header,
footer {
  background: var(--bar);
}

nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 20px;
}
nav a {
  padding-block: 14px;
}
nav a:not(:hover) {
  text-decoration: none;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding-block: 24px 32px;
}

footer {
  padding-block: 16px;
  text-align: center;
}
footer strong {
  color: var(--text);
  white-space: nowrap;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}

.column {
  width: 100%;
  max-width: 48rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.brand {
  margin-right: auto;
  padding-left: 36px;
  background: url('/icon.svg') left center / 28px no-repeat;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 28px;
}

.note {
  color: var(--muted);
  font-size: 0.875rem;
}
.note a {
  color: inherit;
}

.card {
  border-radius: 12px;
  background: var(--card);
}
.card > * {
  padding: 12px 16px;
}
.card > * + * {
  border-top: 1px solid var(--raised);
}

.row {
  display: grid;
  gap: 4px;
}
.row-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

/* Yellow, orange and red are reserved for air categories and warning levels. */
.pill {
  flex: none;
  padding: 2px 10px;
  border-radius: 1rem;
  background: var(--text);
  color: var(--background);
  font-size: 0.8125rem;
  font-weight: 600;
}
.pill[data-status='ok'] {
  background: var(--raised);
  color: var(--accent);
}
