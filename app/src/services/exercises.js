import {api} from './api';

export const {useDeleteExerciseMutation, useSaveExerciseMutation} =
  api.injectEndpoints({
    endpoints: (build) => ({
      saveExercise: build.mutation({
        query: ({id, ...body}) =>
          id
            ? {method: 'PUT', path: `/exercises/${id}`, body}
            : {method: 'POST', path: '/exercises', body},
      }),
      deleteExercise: build.mutation({
        query: (id) => ({method: 'DELETE', path: `/exercises/${id}`}),
      }),
    }),
  });
