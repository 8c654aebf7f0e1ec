import escapeHtml from 'escape-html';
import {
  plotTrend,
  type TimeAxis,
  timeAxisOf,
} from '../../domain/charts/trendPlot';
import type { Figure, Trend } from '../../domain/progress/trends';
import { formatFullDay } from '../../utils/dateFormat';
import { type ClinicianSummary, MEANINGS } from './clinicianSummary';
import type { WeekRow } from './weekRows';

// The margins are padding, because iOS ignores those of @page. It fits Letter, the shorter sheet.
const STYLE = `
@page { margin: 0 }
body { margin: 0; padding: 28pt 36pt 0; color: black; background: white; font: 8.5pt/1.25 Helvetica, Arial, sans-serif }
h1 { margin: 0; font-size: 14pt; overflow-wrap: anywhere }
p { margin: 2pt 0 6pt }
table { width: 100%; margin-bottom: 6pt; border-collapse: collapse }
th, td { padding: 0.6pt 6pt 0.6pt 0; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top }
#figures th { white-space: nowrap }
#figures td:first-child { white-space: nowrap }
#weeks { font-size: 8pt; line-height: 1.15 }
#charts { display: flex; gap: 10pt; margin-bottom: 4pt }
#charts div { flex: 1; max-width: 50% }
svg { display: block; font-size: 9px }
small { font-size: 7.5pt }`;

const COLUMNS: Record<keyof WeekRow, string> = {
  week: 'Week from',
  days: 'Days',
  sessions: 'Sessions',
  pushes: 'Pushes',
  lift: 'Lift',
  hold: 'Hold',
};
const PLOT = { width: 250, height: 62 };

const tag = (name: string, text: string): string =>
  `<${name}>${escapeHtml(text)}</${name}>`;
const row = (cells: string[]): string => `<tr>${cells.join('')}</tr>`;

function figureRow({ title, headline, detail }: Figure): string {
  return row([tag('td', title), tag('th', headline), tag('td', detail)]);
}

function weeksTable(weeks: WeekRow[]): string {
  const keys = Object.keys(COLUMNS) as (keyof WeekRow)[];
  const rows = weeks.map(week => row(keys.map(key => tag('td', week[key]))));
  return `<table id="weeks"><thead>${row(keys.map(key => tag('th', COLUMNS[key])))}</thead>${rows.join('')}</table>`;
}

function chart(trend: Trend, axis: TimeAxis): string {
  const { levels, y, spots, path } = plotTrend(trend, axis, PLOT);
  const { width, height } = PLOT;
  const shapes = [
    ...levels.map(
      level =>
        `<path d="M0 ${y(level)}H${width}" stroke="silver"/><text x="${width + 4}" y="${y(level) + 3}">${level}${trend.unit}</text>`,
    ),
    `<path d="${path}" fill="none" stroke="black" stroke-width="1.3"/>`,
    ...spots.map(([cx, cy]) => `<circle cx="${cx}" cy="${cy}" r="2"/>`),
    `<text y="${height + 6}">${formatFullDay(axis[0].day)}</text>`,
    `<text x="${width}" y="${height + 6}" text-anchor="end">${formatFullDay(axis[1].day)}</text>`,
  ];
  return `<div>${tag('b', trend.title)}<svg viewBox="0 0 ${width + 24} ${height + 10}">${shapes.join('')}</svg></div>`;
}

/** One page of HTML, which needs nothing from the network. */
export function summaryPage(
  { dates, answers, figures, charts }: ClinicianSummary,
  weeks: WeekRow[],
  name: string,
): string {
  return [
    `<!DOCTYPE html><html lang="en"><meta charset="utf-8"><title>Summary</title><style>${STYLE}</style>`,
    tag('h1', `Pelvic floor training${name && `: ${name}`}`),
    tag('p', `${dates}. Recorded by Steady, which gives no diagnosis.`),
    `<table id="figures">${[...answers, ...figures].map(figureRow).join('')}</table>`,
    `<div id="charts">${charts.map(trend => chart(trend, timeAxisOf(charts))).join('')}</div>`,
    weeks.length > 0 ? weeksTable(weeks) : '',
    tag('small', MEANINGS.join(' ')),
  ].join('');
}
