import { markup } from './markup';

// Black and grey only, with no font or picture to load. One rem prints as 10 points.
export const STYLES = markup`
  * { box-sizing: border-box; margin: 0; }
  body { font: 0.825rem/1.05rem -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; padding: 0 1px;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  /* The ending ties the footer to the last table, so that it is never alone on a page. */
  section, tbody, .ending { break-inside: avoid; }
  .quiet { color: #555; }
  .remark { margin-top: 0.4rem; }

  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 1.6rem;
    margin-bottom: 0.9rem; padding-bottom: 0.6rem; border-bottom: 1.5pt solid #111; }
  h1 { font-size: 1.8rem; line-height: 2.2rem; }
  .subject { font-size: 1.1rem; line-height: 1.4rem; }
  .maker { flex: none; text-align: right; }
  .headline { font-size: 1.25rem; line-height: 1.6rem; font-weight: 700; }

  .summary { margin-top: 0.9rem; border: 0.75pt solid #111; }
  .summary > * { display: flex; }
  .summary > * + * { border-top: 0.75pt solid #aaa; }
  .summary > * > * { flex: auto; padding: 0.45rem 0.8rem; }
  .summary > * > * + * { border-left: 0.75pt solid #aaa; }
  .figure { font-size: 1.4rem; line-height: 1.65rem; font-weight: 700; }
  .percentages > * { display: flex; align-items: center; gap: 1rem; }
  .percentages > * > div { flex: none; }
  .percentages > * + * .figure { font-weight: 400; }
  .summary .totals > * { flex: 1; white-space: nowrap; }

  .caption { display: flex; justify-content: space-between; gap: 1.6rem; padding: 1.1rem 0 0.2rem; }
  .caption h2 { flex: none; font-size: inherit; letter-spacing: 0.06em; text-transform: uppercase; }
  .caption p { text-align: right; }
  .list { width: 100%; border-collapse: collapse; }
  .list th, .list td { padding: 0.05rem 0.4rem; text-align: left; vertical-align: top; }
  .list thead th { padding-block: 0.15rem; border-bottom: 0.75pt solid #111; vertical-align: bottom; }
  .roomy .list tbody tr > * { padding-block: 0.175rem; }
  .list tbody { border-bottom: 0.75pt solid #888; }
  .list tr + tr td { border-top: 0.75pt solid #e2e2e2; }

  .figures { overflow-wrap: normal; }
  .figures td { white-space: nowrap; }
  .figures tr > :not(:first-child) { padding-left: 0.1rem; text-align: right; }
  .figures tr.total td { border-top-color: #888; font-weight: 700; }

  .days { table-layout: fixed; }
  .days .week { width: 10.4rem; }
  .days .date { width: 6.4rem; }
  .days .weekday { width: 5.6rem; }
  .days .status { width: 10.4rem; }
  .days .hours { width: 3.4rem; text-align: right; }
  .days th p { font-weight: 400; }
  .days tr.note td { border-top: none; font-style: italic; }
  .office td { background: #f0f0f0; }
  .office .status { font-weight: 700; }

  footer { margin-top: 0.7rem; font-size: 0.75rem; line-height: 0.975rem; color: #555; }
`;
