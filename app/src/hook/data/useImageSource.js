import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';
import {usePhotoDataQuery} from '../../services/files';
import {UNSENT_PHOTO} from '../../store/outbox/outbox';
import {useWorkspace} from './DataProvider';

function useUnsentPhoto(url) {
  const workspace = useWorkspace();
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    if (!url?.startsWith(UNSENT_PHOTO)) return;
    workspace.readPhoto(url).then(
      (photo) => setLoaded({url, photo}),
      () => setLoaded(null),
    );
  }, [workspace, url]);
  return loaded && loaded.url === url ? loaded.photo : null;
}

/** `url` is an uploaded file's path, an unsent photo's, or a data URI. */
export function useImageSource(url, {thumbnail = false} = {}) {
  const {currentData: uploaded} = usePhotoDataQuery(
    url?.startsWith('/') ? {url, thumbnail} : skipToken,
    {refetchOnMountOrArgChange: false},
  );
  const unsent = useUnsentPhoto(url);
  const uri = url?.startsWith('data:') ? url : (uploaded ?? unsent);
  return useMemo(() => (uri ? {uri} : undefined), [uri]);
}
