@page {
  size: Letter;
  margin: 16mm 14mm;
  color: #5B6472;
  font: 8pt Prompt, sans-serif;
  @top-left { content: string(pet-name) " · " string(section-title, start); }
  @bottom-right { content: counter(page) " / " counter(pages); }
}
@page :first { margin-top: 14mm; @top-left { content: none; } }
.pet h1 { string-set: pet-name content(); }
.section > h2 { string-set: section-title content(); }

html { font-size: 12.5px; print-color-adjust: exact; }
.screen-only { display: none; }
.column { max-width: none; padding: 0 1px; }
main.column { margin-top: 0; }
a { color: inherit; text-decoration: none; }

.page-header { position: relative; margin-bottom: 12px; padding: 14px 110px 14px 16px; border-radius: 14px; background: var(--tint); }
.page-header nav { position: absolute; top: 14px; right: 16px; display: block; margin: 0; }
.brand { display: block; white-space: nowrap; }
.brand svg { width: 22px; height: 22px; margin-right: 5px; vertical-align: -5px; }
.avatar { background: var(--primary); color: var(--card); }

.card { margin-bottom: 10px; padding: 10px 16px; border-radius: 10px; break-inside: avoid; }
.alerts { padding: 10px 0; }
.alerts > div { padding: 0 16px; }
.has-alerts { border: 2px solid var(--danger); }
/* A printer that drops backgrounds must not drop the text. */
.alert, .badge.danger { border: 1px solid var(--danger); background: var(--card); color: var(--danger); }
.source { display: none; }
.section { margin: 18px 0 0; padding: 0; border: 0; background: none; break-inside: auto; }
.section > h2, .section > h3, .section > .secondary { margin-bottom: 5px; break-after: avoid; }
.unsplit, .records tr, .unrecorded { break-inside: avoid; }
.records td { padding-top: 5px; padding-bottom: 5px; }
.compact td { padding-top: 2px; padding-bottom: 2px; }
.section > .empty, .section > .secondary, .figures { padding-left: 14px; }
.chart { margin-top: 14px; }
.plot { height: 9rem; }
.weights > span { width: 20%; padding: 0; }
.about { margin-top: 18px; }
