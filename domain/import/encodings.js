// A spreadsheet saves plain CSV in its computer's code page, and the file does not say which.
export const CODE_PAGES = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'macintosh',
  'gbk',
  'shift_jis',
];
