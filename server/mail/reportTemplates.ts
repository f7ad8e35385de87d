import Handlebars from 'handlebars';

import type { SharedPattern } from './sharedPatterns';

export interface ReportView {
  title: string;
  dates: string;
  wordCount: string;
  words: { lemma: string; count: number; chunks: string; forms: string }[];
  patterns: SharedPattern[];
  spellingList: string[];
}

const NO_PATTERNS_NOTE = 'No two of these words share a phonogram.';
const FOOTER =
  'A grown-up sent this report from Wordsill. A word is counted when the reader asks to have it ' +
  'sounded out, at most once in 10 minutes.';

// Mail clients drop style sheets, so every style is inline. Marks are bold and underlined as well
// as tinted because printers drop backgrounds.
const STYLES = {
  page: 'max-width:600px;margin:0 auto;padding:24px 10px;color:#1C1917;font:16px/1.45 -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere',
  title: 'margin:0 6px;font-size:26px;font-weight:400;line-height:1.2',
  subtitle: 'margin:4px 6px 0;color:#666',
  heading: 'margin:32px 6px 8px;font-size:18px;break-after:avoid',
  table: 'width:100%;border-collapse:collapse;text-align:left',
  row: 'border-top:1px solid #DDD;break-inside:avoid',
  note: 'color:#666;font-size:13px',
  mark: 'background:#FFE680;color:#1C1917;text-decoration:underline',
  list: 'margin:0 6px;columns:180px;line-height:1.7',
  footer: 'margin:32px 6px 0;color:#666;font-size:13px',
};

/** Handlebars escapes every `{{value}}` for HTML. */
export const renderReportHtml = Handlebars.compile<ReportView>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>{{title}}</title>
</head>
<body style="margin:0;background:#FFF">
<div style="${STYLES.page}">
<h1 style="${STYLES.title}">{{title}}</h1>
<p style="${STYLES.subtitle}">{{dates}} · {{wordCount}}</p>

<h2 style="${STYLES.heading}">Words that needed help</h2>
<table cellpadding="6" style="${STYLES.table}">
<thead>
<tr style="${STYLES.note}">
  <th align="left">Word</th><th align="left">Chunks</th><th align="right" nowrap>Times</th>
</tr>
</thead>
{{#each words}}
<tr valign="top" style="${STYLES.row}">
  <td><b>{{lemma}}</b>{{#if forms}}<div style="${STYLES.note}">met as {{forms}}</div>{{/if}}</td>
  <td>{{chunks}}</td>
  <td align="right" nowrap>{{count}}</td>
</tr>
{{/each}}
</table>

<h2 style="${STYLES.heading}">Patterns to teach</h2>
{{#if patterns}}
<table cellpadding="6" style="${STYLES.table}">
{{#each patterns}}
<tr valign="top" style="${STYLES.row}">
  <th scope="row" align="left" width="56" nowrap>{{spelling}}</th>
  <td>
    {{~#each examples~}}
      {{~#each graphemes~}}
        {{#if isMarked}}<b style="${STYLES.mark}">{{text}}</b>{{else}}{{text}}{{/if}}
      {{~/each~}}
      {{#unless @last}}, {{/unless}}
    {{~/each~}}
  </td>
</tr>
{{/each}}
</table>
{{else}}
<p style="${STYLES.subtitle}">${NO_PATTERNS_NOTE}</p>
{{/if}}

<h2 style="${STYLES.heading}">Spelling list</h2>
<p style="${STYLES.list}">{{#each spellingList}}{{this}}<br>{{/each}}</p>

<p style="${STYLES.footer}">${FOOTER}</p>
</div>
</body>
</html>
`);

export const renderReportText = Handlebars.compile<ReportView>(
  `{{title}}
{{dates}} · {{wordCount}}

Words that needed help
----------------------
{{#each words}}
{{lemma}} ({{count}}×){{#if chunks}}: {{chunks}}{{/if}}{{#if forms}}; met as {{forms}}{{/if}}
{{/each}}

Patterns to teach
-----------------
{{#each patterns}}
{{spelling}}: {{#each examples}}{{word}}{{#unless @last}}, {{/unless}}{{/each}}
{{else}}
${NO_PATTERNS_NOTE}
{{/each}}

Spelling list
-------------
{{#each spellingList}}
{{this}}
{{/each}}

${FOOTER}
`,
  { noEscape: true },
);
