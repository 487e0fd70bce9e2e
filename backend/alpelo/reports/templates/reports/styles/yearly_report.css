@page { @bottom-right { content: none; } }

/* Every text is one line and every list is bounded, so the report never needs a second page. */
.pet h1, .pet-facts, .lines td { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.page-header { padding-right: 150px; background: var(--primary); color: var(--card); }
.avatar { background: var(--tint); color: var(--primary); }
.year { position: absolute; right: 16px; bottom: 6px; color: #FBC960; font-size: 3.5rem; font-weight: 700; line-height: 1.2; white-space: nowrap; }

.row { display: flex; justify-content: space-between; }
.tile { width: 24%; padding: 8px 14px; border-radius: 10px; background: var(--tone-tint); }
.tile strong { display: block; color: var(--tone); font-size: 2rem; font-weight: 700; line-height: 1.2; }
.section { margin-top: 10px; padding: 12px 14px 8px; border: 1px solid var(--border); border-radius: 10px; }
.row > .section { width: 49.3%; height: 172px; }

.months { width: 100%; border-spacing: 0; table-layout: fixed; text-align: center; }
.months th { color: var(--secondary-text); font-size: 0.8125rem; font-weight: 400; }
.months th:first-child { width: 9rem; text-align: left; }
.months td, .months tbody th { height: 25px; padding: 0; border-top: 1px solid var(--border); }
.months td span { display: inline-block; width: 20px; border-radius: 10px; background: var(--tone); color: var(--card); font-size: 0.8125rem; font-weight: 500; line-height: 20px; white-space: nowrap; }

.row.tall > .section { height: 196px; }
.chart { margin-top: 12px; }
.plot { height: 7.5rem; }
.lines { width: 100%; border-spacing: 0; table-layout: fixed; }
.lines td { height: 20px; padding: 0; }
.lines .day { width: 4rem; color: var(--secondary-text); }
.lines .category { width: 8.2rem; }
.lines .amount { width: 7.5rem; text-align: right; }
.bar { min-width: 3px; height: 8px; border-radius: 4px; background: var(--tone); }
.headline { margin: 0 0 2px; white-space: nowrap; }
.headline strong { font-size: 1.125rem; font-weight: 700; }
.section > .empty, .section > .secondary { margin: 0; padding: 0; }
.seal { display: inline-block; width: 11px; height: 11px; margin-right: 7px; border: 2px solid #E0A21B; border-radius: 50%; background: #FBC960; vertical-align: -1px; }
