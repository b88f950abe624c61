import {Share} from 'react-native';

/** Resolves to 'shared' or 'dismissed'. The browser's twin gives 'copied'. */
export async function shareText(message) {
  const {action} = await Share.share({message});
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
