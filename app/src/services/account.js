import {api} from './api';

const sending = (method, path) => ({query: (body) => ({method, path, body})});

export const {
  useChangePasswordMutation,
  useDevicesQuery,
  useRequestCodeMutation,
  useRequestResetMutation,
  useResetPasswordMutation,
  useSignInMethodsQuery,
  useSignOutDeviceMutation,
  useSubmitCredentialsMutation,
} = api.enhanceEndpoints({addTagTypes: ['Device']}).injectEndpoints({
  endpoints: (build) => ({
    signInMethods: build.query({query: () => ({path: '/auth/methods'})}),
    requestCode: build.mutation(sending('POST', '/auth/code')),
    requestReset: build.mutation(sending('POST', '/auth/reset-code')),
    resetPassword: build.mutation(sending('POST', '/auth/reset')),
    submitCredentials: build.mutation(sending('PUT', '/me/credentials')),
    changePassword: build.mutation({
      ...sending('PUT', '/me/password'),
      invalidatesTags: ['Device'],
    }),
    devices: build.query({
      query: () => ({path: '/me/devices', params: {limit: 500}}),
      providesTags: ['Device'],
    }),
    signOutDevice: build.mutation({
      query: (id) => ({method: 'DELETE', path: `/me/devices/${id}`}),
      invalidatesTags: ['Device'],
    }),
  }),
});
