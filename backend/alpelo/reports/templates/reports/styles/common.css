.vaccine { --tone: #BE185D; --tone-tint: #FCE7F3; }
.medicine { --tone: var(--success); --tone-tint: var(--success-tint); }
.deworming { --tone: #92540A; --tone-tint: #FEF3C7; }
.visit { --tone: #1D4ED8; --tone-tint: #E0EAFE; }
.weight { --tone: #0E6F86; }
.feeding { --tone: #B03F0B; }
.document { --tone: #5B3FB8; }
.expense { --tone: #47700F; }
.stamp { --tone: #7C5A00; }

body { line-height: 1.45; }
.column { max-width: 940px; }
.unbroken { white-space: nowrap; }
.empty { margin: 0; color: var(--secondary-text); }
.notes { white-space: pre-line; }
.details { color: var(--secondary-text); font-size: 0.875rem; }
.details > span + span::before { content: " · "; }
strong + span.details { margin-left: 6px; }

.page-header nav { margin-bottom: 8px; }
.pet { position: relative; display: block; min-height: 5.5rem; padding-left: 6.5rem; }
.avatar { position: absolute; top: 0; left: 0; width: 5.5rem; height: 5.5rem; border: 3px solid var(--card); border-radius: 50%; background: var(--tint); color: var(--primary); font-size: 2.25rem; font-weight: 700; line-height: 5.1rem; text-align: center; object-fit: cover; }
.pet .caption { margin: 0; font-size: 0.8125rem; font-weight: 500; letter-spacing: 0.06em; text-transform: uppercase; }
.pet h1 { font-size: 2rem; }
.pet .pet-facts { margin: 0; }
.age { white-space: nowrap; }
.age::before { content: "· "; }

.alerts { display: table; width: 100%; padding: 16px 0; table-layout: fixed; }
.alerts > div { display: table-cell; padding: 0 20px; }
.alerts h2 { margin-bottom: 4px; font-size: 1rem; }
.has-alerts { border: 2px solid var(--danger); background: var(--danger-tint); }
.has-alerts h2 { color: var(--danger); }
.alert { display: inline-block; margin: 2px 2px 2px 0; padding: 3px 12px; border-radius: 8px; background: var(--danger); color: var(--card); font-size: 1.0625rem; font-weight: 700; }

.facts { margin: 0; }
.facts > div { display: inline-block; width: 25%; padding-right: 8px; vertical-align: top; }
.facts dt { color: var(--secondary-text); font-size: 0.8125rem; }
.facts dd { margin: 0; font-weight: 500; }
.figures dd { font-size: 1.375rem; font-weight: 700; }
.source { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }

.contents { position: sticky; z-index: 1; top: 0; display: flex; gap: 8px; margin: -8px -16px 4px; padding: 8px 16px; overflow-x: auto; background: var(--page); }
.contents a { padding: 11px 14px; border: 1px solid var(--border); border-radius: 999px; background: var(--card); color: var(--text); font-size: 0.875rem; font-weight: 500; text-decoration: none; white-space: nowrap; }
.contents a:hover, .contents a:active { border-color: var(--primary); background: var(--tint); }
.section, #history { scroll-margin-top: 68px; }

.section > h2 { margin-bottom: 10px; padding-left: 10px; border-left: 4px solid var(--tone); line-height: 1.2; }
.section > h3 { margin: 10px 0 2px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 0.9375rem; }

.records { width: 100%; border-spacing: 0; table-layout: fixed; }
.records th { padding: 4px 12px; color: var(--secondary-text); font-size: 0.8125rem; font-weight: 400; text-align: left; }
.records td { padding: 10px 12px; border-top: 1px solid var(--border); vertical-align: baseline; }
.date-column { width: 19%; }
.status-column { width: 39%; }
.dated td:first-child { width: 8.5rem; color: var(--secondary-text); }
.compact td { padding-top: 6px; padding-bottom: 6px; }
.overdue { background: var(--danger-tint); }
.due-date { margin-right: 4px; }
.overdue .due-date { color: var(--danger); font-weight: 700; }
.unrecorded { margin: 10px 0 0; padding: 8px 12px; border: 1px dashed #B8C0CC; border-radius: 8px; color: var(--secondary-text); font-size: 0.875rem; }

.dose-counts:not(:first-child) { margin-top: 6px; }
.dose-change { margin-top: 4px; font-size: 0.8125rem; }
.badge { display: inline-block; padding: 1px 7px; border-radius: 6px; background: #F0F1F3; color: var(--secondary-text); font-size: 0.8125rem; white-space: nowrap; }
.badge.primary { background: var(--tint); color: var(--text); }
.badge.success { background: var(--success-tint); color: var(--success); }
.badge.warning { background: #FEF3C7; color: #92540A; }
.badge.danger { background: var(--danger); color: var(--card); font-weight: 500; }

.chart { margin: 20px 6px 0 3.5rem; color: var(--secondary-text); font-size: 0.75rem; }
.plot { position: relative; height: 11rem; }
.plot svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; overflow: visible; }
.grid-line { position: absolute; left: 0; width: 100%; border-top: 1px solid var(--border); }
.grid-line span { position: absolute; top: -0.6rem; left: -4rem; width: 3.5rem; text-align: right; white-space: nowrap; }
.marker { position: absolute; width: 9px; height: 9px; margin: -4.5px; border: 2px solid var(--primary); border-radius: 50%; background: var(--card); }
.marker:last-child { background: var(--primary); }
.date-ticks { display: flex; justify-content: space-between; margin-top: 8px; white-space: nowrap; }
.date-ticks :only-child { margin: 0 auto; }

.weights { color: var(--secondary-text); font-size: 0.875rem; }
.weights > span { display: inline-block; width: 20%; padding: 2px 0; white-space: nowrap; }
.weights .day { display: inline-block; width: 3.2rem; }
.weights strong { color: var(--text); }
.about p { margin-bottom: 6px; }
