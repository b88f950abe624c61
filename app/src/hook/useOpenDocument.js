import {useToast} from '../components';
import {openLink} from '../device/links';
import {useShortLinkMutation} from '../services/files';

/** `openDocument(path)` hands one of the server's pages or files to the phone's browser. */
export default function useOpenDocument() {
  const toast = useToast();
  const [askForLink] = useShortLinkMutation();
  return (path) =>
    askForLink(path)
      .unwrap()
      .then(({url}) => openLink(url))
      .catch(({message}) => toast(message, {tone: 'danger'}));
}
