// Both are loaded on first use, not at launch.
import type ICAL from 'ical.js';
import type Papa from 'papaparse';

export function loadPapa(): typeof Papa {
  return require('papaparse');
}

export function loadIcal(): typeof ICAL {
  return require('ical.js');
}
