import { markup } from './markup';

// Black and grey only, with no font or picture to load.
export const STYLES = markup`
  * { box-sizing: border-box; margin: 0; }
  body { font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
    padding-bottom: 8pt; border-bottom: 1.5pt solid #111; }
  h1 { font-size: 19pt; }
  h2 { margin: 14pt 0 5pt; font-size: 8.5pt; letter-spacing: 0.06em; text-transform: uppercase; }
  .subject { font-size: 11pt; }
  .maker { flex: none; text-align: right; }
  .maker b { font-size: 13pt; }
  .quiet { color: #555; }
  .figure { font-size: 15pt; font-weight: 700; }
  .notice { margin-top: 8pt; }
  section, tr, footer { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  .summary { border-collapse: separate; border-spacing: 0; border: 1pt solid #111; table-layout: auto; }
  .summary td { padding: 6pt 8pt; vertical-align: top; }
  .summary td + td { border-left: 0.5pt solid #aaa; }
  .summary .totals td { width: 16.66%; border-bottom: 1pt solid #111; white-space: nowrap; }
  .list { font-size: 8.5pt; line-height: 11pt; }
  .list th { padding: 2pt 6pt; border-bottom: 1pt solid #111; text-align: left; vertical-align: bottom; }
  .list td { padding: 0.6pt 6pt; border-bottom: 0.5pt solid #ddd; vertical-align: top; }
  .roomy td { padding: 2.5pt 6pt; }
  .months { table-layout: auto; overflow-wrap: normal; }
  .months td { white-space: nowrap; }
  .office td { background: #f0f0f0; }
  .office .status, .total { font-weight: 700; }
  footer { margin-top: 10pt; font-size: 8pt; color: #555; }
`;
