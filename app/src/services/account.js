import {api} from './api';

const sending = (method, path) => ({query: (body) => ({method, path, body})});

export const {
  useChangePasswordMutation,
  useConfirmAddressMutation,
  useDevicesQuery,
  usePrivacyNoticeQuery,
  useProposeAddressMutation,
  useRemovePhoneMutation,
  useRequestCodeMutation,
  useRequestResetMutation,
  useResetPasswordMutation,
  useSignInMethodsQuery,
  useSignOutDeviceMutation,
  useSignOutEverywhereMutation,
  useSubmitCredentialsMutation,
  useWithdrawAccessMutation,
} = api.enhanceEndpoints({addTagTypes: ['Device']}).injectEndpoints({
  endpoints: (build) => ({
    signInMethods: build.query({query: () => ({path: '/auth/methods'})}),
    privacyNotice: build.query({query: () => ({path: '/privacy-notice'})}),
    requestCode: build.mutation(sending('POST', '/auth/code')),
    requestReset: build.mutation(sending('POST', '/auth/reset-code')),
    resetPassword: build.mutation(sending('POST', '/auth/reset')),
    submitCredentials: build.mutation(sending('PUT', '/me/credentials')),
    changePassword: build.mutation({
      ...sending('PUT', '/me/password'),
      invalidatesTags: ['Device'],
    }),
    proposeAddress: build.mutation({
      query: ({kind, body}) => ({method: 'POST', path: `/me/${kind}`, body}),
    }),
    confirmAddress: build.mutation({
      query: ({kind, body}) => ({
        method: 'POST',
        path: `/me/${kind}/confirmation`,
        body,
      }),
    }),
    removePhone: build.mutation(sending('POST', '/me/phone/removal')),
    withdrawAccess: build.mutation({
      query: ({patientId, what}) => ({
        method: 'DELETE',
        path: `/patients/${patientId}/${what}`,
        // No slow photo or refused edit may keep a stranger in the record.
        isUrgent: true,
      }),
    }),
    signOutEverywhere: build.mutation({
      ...sending('POST', '/me/sign-out-everywhere'),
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
