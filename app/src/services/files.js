import {releasePickedFile} from '../device/pickedFiles';
import {serverAddress} from '../device/serverAddress';
import {api} from './api';

const withinApi = (path) => path.replace(/^\/api/, '');
const KEEP_UNSEEN_PHOTO_SECONDS = 300;

export const {
  usePhotoDataQuery,
  useShortLinkMutation,
  useUploadPhotoMutation,
  useUploadVideoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation({
      query: (photo) => ({method: 'POST', path: '/files', photo}),
      extraOptions: {sync: false},
    }),
    uploadVideo: build.mutation({
      query: (file) => ({method: 'POST', path: '/files', file}),
      async onQueryStarted(file, {queryFulfilled}) {
        await Promise.allSettled([queryFulfilled]);
        await releasePickedFile(file);
      },
      extraOptions: {sync: false},
    }),
    // Read into memory, since an Image given an address would cache it on disk unencrypted.
    photoData: build.query({
      query: ({url, thumbnail}) => ({
        path: withinApi(url),
        params: {size: thumbnail ? 'thumbnail' : null},
        asDataUri: true,
      }),
      keepUnusedDataFor: KEEP_UNSEEN_PHOTO_SECONDS,
    }),
    shortLink: build.mutation({
      query: (path) => ({
        method: 'POST',
        path: '/links',
        body: {path},
        changesNothing: true,
      }),
      transformResponse: (link) => ({...link, url: serverAddress() + link.url}),
    }),
  }),
});
