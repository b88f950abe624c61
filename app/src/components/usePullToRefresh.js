import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../assets/styles';

/** A refresh control that spins until the promise of `onRefresh` settles. */
export default function usePullToRefresh(onRefresh) {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
