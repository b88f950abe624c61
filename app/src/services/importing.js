import {api} from './api';

const READING_MS = 60_000;

function importRequest({source: {file, rows, name, size}, choices}, preview) {
  // With the last comma, a list that matches nothing is still sent.
  const params = {
    ...choices,
    preview,
    columns: choices.columns && `${choices.columns.join(',')},`,
  };
  // Beside a file the body is not sent, but it tells a repeated import from another one.
  const body = file ? {name, size, params} : {rows, params};
  const timeout = file ? undefined : READING_MS;
  return {
    method: 'POST',
    path: '/patients/import',
    params,
    file,
    body,
    timeout,
  };
}

export const {usePreviewImportMutation, useImportPatientsMutation} =
  api.injectEndpoints({
    endpoints: (build) => ({
      previewImport: build.mutation({
        query: (asked) => importRequest(asked, true),
        extraOptions: {sync: false},
      }),
      importPatients: build.mutation({query: (asked) => importRequest(asked)}),
    }),
  });
