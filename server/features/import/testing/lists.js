// Patient lists as files, for tests and benchmarks.
import {strToU8, zipSync} from 'fflate';
import escape from 'lodash/escape.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';

const MAIN =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAY_ZERO = Date.UTC(1899, 11, 30);

function cellXml(value, place) {
  if (value instanceof Date)
    return `<c r="${place}" s="1"><v>${(value - DAY_ZERO) / 86_400_000}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, at) => cellXml(value, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;

/** An xlsx file of `{name: rows}`. A sheet may also be given as the XML of its rows. */
export function workbookOf(sheets) {
  const each = (xml) =>
    Object.keys(sheets)
      .map((name, at) => xml(at + 1, name))
      .join('');
  const files = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="t" Type="${RELATIONS}/styles" Target="styles.xml"/>${each((id) => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, at) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    files[`xl/worksheets/sheet${at + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(mapValues(files, (xml) => strToU8(xml))));
}

/** A heading row and `count` different patients, whose birth dates all read both ways. */
export const patientRows = (count, family = 'Listed') => [
  ['First name', 'Surname', 'DOB', 'Mobile', 'Diagnosis', 'E-mail'],
  ...times(count, (index) => [
    `Patient${index + 1}`,
    family,
    `0${1 + (index % 4)}/0${5 + (index % 5)}/${1940 + (index % 60)}`,
    `+44 7700 900${String(index % 1000).padStart(3, '0')}`,
    'Total knee replacement',
    `patient${index}@example.org`,
  ]),
];

export const csvOf = (rows, separator = ',') =>
  rows.map((cells) => cells.join(separator)).join('\r\n');

export function asUpload(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'list');
  return form;
}
