.column { padding: 0 12px; }
.card { padding: 16px; }
.pet { min-height: 4.5rem; padding-left: 5.25rem; }
.avatar { width: 4.5rem; height: 4.5rem; font-size: 1.875rem; line-height: 4.1rem; }
.pet h1 { font-size: 1.625rem; }
.pet-facts { font-size: 0.9375rem; }
.age { display: block; }
.age::before { content: none; }

.alerts, .alerts > div { display: block; }
.alerts > div { padding: 0; }
.alerts > div + div { margin-top: 10px; }
.facts { display: grid; grid-template-columns: minmax(40%, auto) auto; gap: 8px 12px; font-size: 0.9375rem; }
.facts > div { width: auto; padding: 0; }
.figures dd { font-size: 1.25rem; }
.contents { margin-inline: -12px; padding-inline: 12px; }

.records, .records tbody, .records tr, .records td { display: block; }
.records thead { display: none; }
.records { width: auto; margin: 0 -16px; font-size: 0.9375rem; }
.records:last-child { margin-bottom: -8px; }
.records tr { padding: 10px 16px; border-top: 1px solid var(--border); }
.records td { padding: 1px 0; border: 0; }
.records td[data-label] { position: relative; padding: 2px 0 2px 5.5rem; }
.records td[data-label]::before { position: absolute; top: 4px; left: 0; color: var(--secondary-text); font-size: 0.8125rem; content: attr(data-label); }
.records td[data-label] .unbroken { white-space: normal; }
.dated td:first-child { width: auto; font-size: 0.8125rem; }
.compact tr { display: flex; align-items: baseline; padding-block: 6px; }
.compact td:first-child { flex: none; width: 5.5rem; }
strong + span.details { display: block; margin-left: 0; }
.records a { padding: 12px 0; }

.chart { margin-left: 3rem; }
.plot { height: 9rem; }
.date-ticks :nth-child(2):not(:last-child) { display: none; }
.weights { font-size: 0.8125rem; }
.weights > span { width: auto; min-width: 50%; }
.weights .day { width: 2.9rem; }
